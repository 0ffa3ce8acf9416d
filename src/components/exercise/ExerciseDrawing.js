import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasDrawing } from '../../../functions/domain/drawing';
import { FRAME } from '../../../functions/domain/drawing/frame';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { COLORS } from '../../theme';
import DrawingPosePair from './DrawingPosePair';
import LoopingDrawing from './LoopingDrawing';
import StillDrawing from './StillDrawing';

const AnimatedDrawing = props =>
  useReducedMotion() ? (
    <DrawingPosePair {...props} />
  ) : (
    <LoopingDrawing key={props.drawingId} {...props} />
  );

/** Hidden from screen readers: the exercise's written steps describe the same movement. */
const ExerciseDrawing = ({ drawingId, isAnimated = false, style }) => {
  const { i18n } = useTranslation();
  const Drawing = isAnimated ? AnimatedDrawing : StillDrawing;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasDrawing(drawingId) && <Drawing drawingId={drawingId} language={i18n.language} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: FRAME.width / FRAME.height,
    overflow: 'hidden',
    backgroundColor: COLORS.tint,
    pointerEvents: 'none',
  },
});

export default ExerciseDrawing;
