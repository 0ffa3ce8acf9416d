import { useTranslation } from 'react-i18next';
import { useNoteAutosave } from '../../hooks/useNoteAutosave';
import { confirmDiscard } from '../../utils/confirmDiscard';
import { Button, Notice, Text } from '../ui';

/** Shows text that was still only on this phone when the note was signed on another device. */
const UnsignedTextNotice = ({ appointmentId }) => {
  const { t } = useTranslation();
  const { status, unsavedSections, discardEdits } = useNoteAutosave(appointmentId);
  const text = Object.values(unsavedSections).join('\n\n').trim();
  if (status !== 'onDevice' || !text) return null;

  const discardText = async () => {
    if (await confirmDiscard()) discardEdits();
  };

  return (
    <Notice tone="attention" message={t('note.unsignedText')}>
      <Text selectable>{text}</Text>
      <Button variant="danger" label={t('unsaved.discard')} onPress={discardText} />
    </Notice>
  );
};

export default UnsignedTextNotice;
