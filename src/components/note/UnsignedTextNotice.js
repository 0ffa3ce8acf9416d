import { useTranslation } from 'react-i18next';
import { NOTE_SECTIONS } from '../../../functions/domain/notes/sections';
import { useNoteAutosave } from '../../hooks/useNoteAutosave';
import ConflictNotice from './ConflictNotice';

/** Shows text that was still only on this phone when the note was signed. */
const UnsignedTextNotice = ({ appointmentId }) => {
  const { t } = useTranslation();
  const autosave = useNoteAutosave(appointmentId);
  const unsavedTexts =
    autosave.status === 'onDevice' ? Object.values(autosave.unsavedSections) : [];
  const text = [...Object.values(autosave.conflictingSections), ...unsavedTexts]
    .join('\n\n')
    .trim();
  if (!text) return null;

  const discardText = () => {
    autosave.discardEdits();
    autosave.discardConflicts(NOTE_SECTIONS);
  };

  return <ConflictNotice message={t('note.unsignedText')} text={text} onDiscard={discardText} />;
};

export default UnsignedTextNotice;
