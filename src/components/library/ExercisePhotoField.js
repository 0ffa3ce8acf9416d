import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useImagePicker } from '../../hooks/useImagePicker';
import { createClientId } from '../../utils/clientId';
import ExercisePicture from '../exercise/ExercisePicture';
import { Button, ErrorNotice, FieldFrame, Notice, Row, Stack } from '../ui';

/** `upload` is the form's useUploadExercisePhoto mutation, so that saving can wait for it. */
const ExercisePhotoField = ({ control, upload }) => {
  const { t } = useTranslation();
  const { value: imageId, onChange: setImageId } = useController({
    control,
    name: 'imageId',
  }).field;
  const drawingId = useWatch({ control, name: 'drawingId' });
  const uploadPhoto = input => upload.mutate(input, { onSuccess: ({ id }) => setImageId(id) });
  const picker = useImagePicker(({ base64 }) =>
    uploadPhoto({ clientId: createClientId(), base64 }),
  );
  const canRetry = !picker.error && ['offline', 'unreachable'].includes(upload.error?.reason);

  return (
    <FieldFrame label={t('library.form.photo')} hint={t('library.form.photoHint')}>
      <Stack gap="sm">
        {Boolean(imageId ?? drawingId) && <ExercisePicture exercise={{ imageId, drawingId }} />}
        {upload.isPending ? (
          <Notice aria-live="polite" icon="cloud-upload-outline" message={t('image.uploading')} />
        ) : (
          <Row gap="sm" canWrap>
            <Button
              variant="tinted"
              icon="image-outline"
              label={t('image.choose')}
              isFlexible
              onPress={() => picker.pickImage('library')}
            />
            <Button
              variant="tinted"
              icon="camera-outline"
              label={t('image.take')}
              isFlexible
              onPress={() => picker.pickImage('camera')}
            />
          </Row>
        )}
        {imageId && (
          <Button variant="text" label={t('image.remove')} onPress={() => setImageId(null)} />
        )}
        <ErrorNotice
          error={picker.error ?? upload.error}
          onRetry={canRetry && (() => uploadPhoto(upload.variables))}
        />
      </Stack>
    </FieldFrame>
  );
};

export default ExercisePhotoField;
