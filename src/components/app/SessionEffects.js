import { useLogUploads } from '../../hooks/useLogUploads';
import { useNoteUploads } from '../../hooks/useNoteUploads';
import { usePushMessages } from '../../hooks/usePushMessages';

/** Background work that runs for as long as `user` is signed in. */
const SessionEffects = ({ user }) => {
  useLogUploads(user.id);
  useNoteUploads(user.id);
  usePushMessages(user);
  return null;
};

export default SessionEffects;
