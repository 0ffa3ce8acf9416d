import { useTranslation } from 'react-i18next';
import { useNoteExport } from '../../api/services/Record.Service';
import ExportButton from './ExportButton';

const ShareNoteButton = ({ appointmentId }) => {
  const { t } = useTranslation();
  const noteExport = useNoteExport();
  return (
    <ExportButton
      fileExport={noteExport}
      icon="printer-outline"
      label={t('record.note.action')}
      onPress={() => noteExport.exportFile({ appointmentId })}
    />
  );
};

export default ShareNoteButton;
