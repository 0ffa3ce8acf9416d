import { useTranslation } from 'react-i18next';
import NoteList from '../../components/note/NoteList';
import { Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const VisitNotesScreen = () => {
  const { t } = useTranslation();
  const patient = useCurrentUser();
  return (
    <Screen title={t('note.list.title')} isScrollable={false}>
      <NoteList patientId={patient.id} />
    </Screen>
  );
};

export default VisitNotesScreen;
