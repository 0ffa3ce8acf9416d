import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { COLORS, SIZES, SPACING } from '../../theme';
import PlanItemSummary from '../plan/PlanItemSummary';
import { Card, Icon, IconButton, Touchable } from '../ui';

// Below this width, measured at normal text size, the picture leaves too little room for the text.
const MIN_WIDTH_WITH_PICTURE = 360;

const SortablePlanItem = ({ item, index, itemCount, onEdit, onMove }) => {
  const { t, i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { title } = getExerciseText(item.exercise, i18n.language);

  const moveToIndex = toIndex => {
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('planEditor.moved', { title, position: toIndex + 1, total: itemCount }),
    );
  };

  return (
    <Card gap="none" style={styles.card}>
      <Sortable.Handle style={styles.handle}>
        <View testID={`drag-handle-${item.exerciseId}`}>
          <Icon name="drag-vertical" size={28} color={COLORS.textSecondary} />
        </View>
      </Sortable.Handle>
      <Touchable onPress={() => onEdit(item)} style={styles.summary}>
        <PlanItemSummary item={item} hasPicture={width / fontScale >= MIN_WIDTH_WITH_PICTURE} />
      </Touchable>
      <View style={styles.moveButtons}>
        <IconButton
          icon="chevron-up"
          variant="plain"
          label={t('planEditor.moveUp', { title })}
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon="chevron-down"
          variant="plain"
          label={t('planEditor.moveDown', { title })}
          isDisabled={index === itemCount - 1}
          onPress={() => moveToIndex(index + 1)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  handle: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  moveButtons: { justifyContent: 'center' },
});

export default SortablePlanItem;
