import { useTranslation } from 'react-i18next';
import { Button, Sheet, Stack } from '../ui';

const PhotoSourceSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('messages.addPhoto')} onClose={onClose}>
      <Stack>
        <Button
          variant="tinted"
          icon="camera-outline"
          label={t('image.take')}
          onPress={() => onSelect('camera')}
        />
        <Button
          variant="tinted"
          icon="image-outline"
          label={t('image.choose')}
          onPress={() => onSelect('library')}
        />
      </Stack>
    </Sheet>
  );
};

export default PhotoSourceSheet;
