import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../utils/confirmDiscard';
import { Button, Notice, Text } from '../ui';

/** Shows `text`, which is on this phone but not in the server's note. `onAppend` is optional. */
const ConflictNotice = ({ message, text, onAppend, onDiscard }) => {
  const { t } = useTranslation();

  const discardText = async () => {
    if (await confirmDiscard()) onDiscard();
  };

  return (
    <Notice tone="attention" message={message}>
      <Text selectable>{text}</Text>
      {onAppend && (
        <Button variant="outlined" label={t('note.conflict.append')} onPress={onAppend} />
      )}
      <Button variant="danger" label={t('unsaved.discard')} onPress={discardText} />
    </Notice>
  );
};

export default ConflictNotice;
