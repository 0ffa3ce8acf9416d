import SessionNoteScreen from '../../screens/SessionNote/SessionNoteScreen';
import VisitNotesScreen from '../../screens/patient/VisitNotesScreen';
import UnsignedNotesScreen from '../../screens/therapist/UnsignedNotesScreen';

export default {
  patient: { SessionNote: SessionNoteScreen, VisitNotes: VisitNotesScreen },
  therapist: { SessionNote: SessionNoteScreen, UnsignedNotes: UnsignedNotesScreen },
};
