import { useTranslation } from 'react-i18next';
import { useNotePages } from '../../api/services/Note.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { PagedList } from '../ui';
import NoteCard from './NoteCard';

const renderNote = ({ item }) => <NoteCard note={item} />;

const NoteList = ({ patientId, header }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const notesQuery = useNotePages(patientId);

  return (
    <PagedList
      query={notesQuery}
      header={header}
      renderItem={renderNote}
      empty={{
        icon: 'note-text-outline',
        title: t('note.list.emptyTitle'),
        message: t(`note.list.emptyMessage.${role}`),
      }}
    />
  );
};

export default NoteList;
