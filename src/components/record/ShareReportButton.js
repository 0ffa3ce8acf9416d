import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/connectivityStore';
import { Button } from '../ui';
import ReportSheet from './ReportSheet';

const ShareReportButton = ({ patientId }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="file-chart-outline"
        label={t('record.report.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReportSheet patientId={patientId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default ShareReportButton;
