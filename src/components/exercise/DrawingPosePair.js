import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDrawingCrop } from '../../../functions/domain/drawing';
import { FRAME } from '../../../functions/domain/drawing/frame';
import { COLORS, RADII, SPACING } from '../../theme';
import { Text } from '../ui';
import StillDrawing from './StillDrawing';

const START_AND_END_PROGRESS = [0, 1];

const DrawingPosePair = ({ drawingId, language }) => {
  const crop = getDrawingCrop(drawingId);
  return (
    <View style={styles.pair}>
      {START_AND_END_PROGRESS.map((progress, index) => (
        <View key={progress} style={styles.column}>
          <View style={[styles.pose, { aspectRatio: crop.width / FRAME.height }]}>
            <StillDrawing
              drawingId={drawingId}
              language={language}
              progress={progress}
              crop={crop}
            />
          </View>
          <Text
            variant="bodyStrong"
            align="center"
            color={COLORS.actionPressed}
            maxFontSizeMultiplier={1.3}
          >
            {index + 1}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flex: 1, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  column: { flex: 1, justifyContent: 'center' },
  pose: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.tintBorder,
    borderRadius: RADII.chip,
  },
});

export default memo(DrawingPosePair);
