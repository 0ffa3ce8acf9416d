import { useTranslation } from 'react-i18next';
import { useRecordExport } from '../../api/services/Record.Service';
import ExportButton from '../../components/record/ExportButton';
import ExportCard from '../../components/record/ExportCard';
import ShareProgramButton from '../../components/record/ShareProgramButton';
import ShareReportButton from '../../components/record/ShareReportButton';
import { Button, Notice, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const MyRecordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const patientId = useCurrentUser().id;
  const recordExport = useRecordExport();
  const photoSize = recordExport.file?.photoSize ?? 'full';

  return (
    <Screen title={t('menu.MyRecord')}>
      <ExportCard
        icon="folder-download-outline"
        title={t('record.bundle.title')}
        description={t('record.bundle.description')}
      >
        {photoSize !== 'full' && (
          <Notice role="alert" tone="attention" message={t(`record.bundle.photos.${photoSize}`)} />
        )}
        <ExportButton
          fileExport={recordExport}
          variant="filled"
          icon="download"
          label={t('record.bundle.action')}
          onPress={() => recordExport.exportFile()}
        />
      </ExportCard>
      <ExportCard
        icon="file-document-outline"
        title={t('record.documents.title')}
        description={t('record.documents.description')}
      >
        <ShareProgramButton patientId={patientId} />
        <ShareReportButton patientId={patientId} />
        <Button
          variant="outlined"
          icon="note-text-outline"
          label={t('record.documents.openNotes')}
          onPress={() => navigation.navigate('VisitNotes')}
        />
      </ExportCard>
      <Notice icon="shield-lock-outline" message={t('record.privacy')} />
    </Screen>
  );
};

export default MyRecordScreen;
