import { useTranslation } from 'react-i18next';
import { useProgramExport } from '../../api/services/Record.Service';
import ExportButton from './ExportButton';

const ShareProgramButton = ({ patientId }) => {
  const { t } = useTranslation();
  const programExport = useProgramExport();
  return (
    <ExportButton
      fileExport={programExport}
      icon="printer-outline"
      label={t('record.program.action')}
      onPress={() => programExport.exportFile({ patientId })}
    />
  );
};

export default ShareProgramButton;
