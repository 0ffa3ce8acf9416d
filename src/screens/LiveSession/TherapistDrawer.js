import { useNote } from '../../api/services/Note.Service';
import CallDrawer from '../../components/call/CallDrawer';
import LicensureWarning from '../../components/call/LicensureWarning';
import PatientPanel from '../../components/call/PatientPanel';
import DraftSections from '../../components/note/DraftSections';
import DraftStatus from '../../components/note/DraftStatus';
import { QueryState } from '../../components/ui';
import { useNoteAutosave } from '../../hooks/useNoteAutosave';

/**
 * `name` is 'notes', 'patient', 'licensure' or null (closed). It stays mounted for the whole call,
 * so the note is already loaded if the connection drops.
 */
const TherapistDrawer = ({ name, appointmentId, detailsQuery }) => {
  const noteQuery = useNote(appointmentId);
  const autosave = useNoteAutosave(appointmentId);
  if (!name) return null;

  return (
    <CallDrawer key={name}>
      {name === 'notes' && (
        <QueryState query={noteQuery}>
          {note => (
            <>
              <DraftStatus status={autosave.status} />
              <DraftSections note={note} autosave={autosave} />
            </>
          )}
        </QueryState>
      )}
      {name === 'patient' && (
        <QueryState query={detailsQuery}>
          {details => <PatientPanel details={details} />}
        </QueryState>
      )}
      {name === 'licensure' && (
        <QueryState query={{ ...detailsQuery, data: detailsQuery.data?.location ?? undefined }}>
          {() => <LicensureWarning appointmentId={appointmentId} details={detailsQuery.data} />}
        </QueryState>
      )}
    </CallDrawer>
  );
};

export default TherapistDrawer;
