import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { hasDrawing } from '../../../functions/domain/drawing/index';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { COLORS, RADII } from '../../theme';
import StoredImage from '../image/StoredImage';
import { Icon } from '../ui';
import ExerciseDrawing from './ExerciseDrawing';

/** The exercise's photo, else its drawing, else an icon. 4:3, so `style` needs only a width. */
const ExercisePicture = ({ exercise, isAnimated = false, style }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  if (exercise.imageId) {
    return (
      <StoredImage
        imageId={exercise.imageId}
        label={t('image.exercisePhoto')}
        resizeMode="contain"
        isPersisted={role === 'patient'}
        style={[styles.frame, style]}
      />
    );
  }
  if (hasDrawing(exercise.drawingId)) {
    return (
      <ExerciseDrawing
        drawingId={exercise.drawingId}
        isAnimated={isAnimated}
        style={[styles.frame, style]}
      />
    );
  }
  return (
    <View style={[styles.frame, styles.centered, style]}>
      <Icon name="clipboard-text-outline" size={28} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, borderRadius: RADII.control, backgroundColor: COLORS.tint },
  centered: { alignItems: 'center', justifyContent: 'center' },
});

export default ExercisePicture;
