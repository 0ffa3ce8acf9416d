import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../functions/domain/people';
import { REPORT_RANGES, reportSchema } from '../../../functions/domain/records/report';
import { getDateInZone } from '../../../functions/domain/time';
import { useReportExport } from '../../api/services/Record.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { FormChipGroup, FormDateField, Sheet, Text } from '../ui';
import ExportButton from './ExportButton';

const ReportSheet = ({ patientId, onClose }) => {
  const { t } = useTranslation();
  const { timeZone, language } = useTimeFormat();
  const reportExport = useReportExport();
  const today = getDateInZone(Date.now(), timeZone);
  const { control, handleSubmit } = useSchemaForm(reportSchema, {
    patientId,
    language,
    range: 'twelveWeeks',
    fromDate: '',
    toDate: today,
  });
  const isCustomRange = useWatch({ control, name: 'range' }) === 'custom';
  const exportReport = handleSubmit(input => reportExport.exportFile(input, { onShared: onClose }));

  return (
    <Sheet
      title={t('record.report.title')}
      onClose={onClose}
      footer={
        <ExportButton
          fileExport={reportExport}
          variant="filled"
          icon="export-variant"
          label={t('record.report.submit')}
          onPress={exportReport}
        />
      }
    >
      <Text isMuted>{t('record.report.contents')}</Text>
      <FormChipGroup
        control={control}
        name="range"
        label={t('record.report.period')}
        options={REPORT_RANGES.map(value => ({ value, label: t(`record.report.ranges.${value}`) }))}
      />
      {isCustomRange && (
        <>
          <FormDateField
            control={control}
            name="fromDate"
            label={t('record.report.fromDate')}
            maximumDate={today}
          />
          <FormDateField
            control={control}
            name="toDate"
            label={t('record.report.toDate')}
            maximumDate={today}
          />
        </>
      )}
      <FormChipGroup
        control={control}
        name="language"
        label={t('record.report.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) }))}
      />
    </Sheet>
  );
};

export default ReportSheet;
