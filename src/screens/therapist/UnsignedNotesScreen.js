import { useTranslation } from 'react-i18next';
import { useUnsignedNotePages } from '../../api/services/Note.Service';
import NoteCard from '../../components/note/NoteCard';
import { PagedList, Screen } from '../../components/ui';

const renderNote = ({ item }) => <NoteCard note={item} isNameFirst />;

const UnsignedNotesScreen = () => {
  const { t } = useTranslation();
  const notesQuery = useUnsignedNotePages();
  return (
    <Screen title={t('note.unsigned.title')} isScrollable={false}>
      <PagedList
        query={notesQuery}
        renderItem={renderNote}
        empty={{
          icon: 'check-circle-outline',
          tone: 'success',
          title: t('note.unsigned.emptyTitle'),
          message: t('note.unsigned.emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default UnsignedNotesScreen;
