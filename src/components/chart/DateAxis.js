import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../../functions/domain/time';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { TYPOGRAPHY } from '../../theme';
import { Text } from '../ui';
import { Y_AXIS_WIDTH } from './chartStyle';

const LABEL_WIDTHS = { short: 48, medium: 80 };
const MAX_DAYS_WITHOUT_YEAR = 300;

/** `ticks` is [{ date, x }], oldest first. From the newest back, each label that fits is shown. */
const DateAxis = ({ ticks, width }) => {
  const { formatDate } = useTimeFormat();
  const dayCount = countDaysBetween(ticks[0].date, ticks[ticks.length - 1].date);
  const dateStyle = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'medium' : 'short';
  const labelWidth = LABEL_WIDTHS[dateStyle];

  const labels = [];
  for (const { date, x } of [...ticks].reverse()) {
    const left = Math.max(0, Math.min(Y_AXIS_WIDTH + x - labelWidth / 2, width - labelWidth));
    if (labels.length === 0 || left + labelWidth <= labels[0].left) labels.unshift({ date, left });
  }

  return (
    <View style={styles.axis}>
      {labels.map(({ date, left }) => (
        <Text
          key={date}
          variant="caption"
          isMuted
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left, width: labelWidth }]}
        >
          {formatDate(date, dateStyle)}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { height: TYPOGRAPHY.caption.lineHeight },
  label: { position: 'absolute' },
});

export default DateAxis;
