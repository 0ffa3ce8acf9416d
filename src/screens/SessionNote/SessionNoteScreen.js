import { useTranslation } from 'react-i18next';
import { useNote } from '../../api/services/Note.Service';
import { QueryState, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import DraftNote from './DraftNote';
import SignedNote from './SignedNote';

const SessionNoteScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { formatDate } = useTimeFormat();
  const noteQuery = useNote(params.appointmentId);
  const note = noteQuery.data;
  const title = t(`note.title.${role}`);

  if (!note) {
    return (
      <Screen title={title}>
        <QueryState query={noteQuery} />
      </Screen>
    );
  }

  const { patientName, signer, scheduledAt } = note.header;
  const personName = role === 'patient' ? signer.name : patientName;
  const NoteView = note.status === 'signed' ? SignedNote : DraftNote;
  return (
    <NoteView
      key={note.appointmentId}
      note={note}
      title={title}
      subtitle={`${personName} · ${formatDate(scheduledAt, 'medium')}`}
    />
  );
};

export default SessionNoteScreen;
