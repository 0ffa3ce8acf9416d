import { useMutation } from '@tanstack/react-query';
import { getDateInZone } from '../../functions/domain/time';
import { callAction } from '../../src/api/client';
import { useAgent } from './session';

const fetchCsv = async filters => {
  const chunks = [];
  let cursor = null;
  do {
    const page = await callAction('admin.exportAuditEvents', { ...filters, cursor });
    chunks.push(page.csv);
    cursor = page.nextCursor;
  } while (cursor);
  return new Blob(chunks, { type: 'text/csv' });
};

const downloadFile = (blob, fileName) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
};

export const useAuditExport = () => {
  const { timezone } = useAgent();
  return useMutation({
    mutationFn: async filters => {
      const today = getDateInZone(Date.now(), timezone);
      downloadFile(await fetchCsv(filters), `mendstep-audit-log-${today}.csv`);
    },
    meta: { skipInvalidation: true },
  });
};
