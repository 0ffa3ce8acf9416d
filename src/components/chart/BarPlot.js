import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { COLORS, RADII } from '../../theme';
import { NO_FIGURE } from '../../utils/formatFigure';
import { Text } from '../ui';
import { createAxisProps, Y_AXIS_WIDTH } from './chartStyle';
import DateAxis from './DateAxis';

const MAX_COLUMN_WIDTH = 72;
const BAR_WIDTH_RATIO = 0.72;
const VALUE_LABEL_WIDTH = 23;

const renderValueLabel = percent => (
  <Text variant="caption" align="center" allowFontScaling={false} style={styles.valueLabel}>
    {percent ?? NO_FIGURE}
  </Text>
);

/** `bars` is [{ date, percent, isPartial }], drawn on an axis from 0 to 100. */
const BarPlot = ({ bars, width, referenceValue, referenceColor }) => {
  const plotWidth = width - Y_AXIS_WIDTH;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, plotWidth / bars.length);
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const spacing = columnWidth - barWidth;
  // gifted-charts applies `initialSpacing` to two nested views, so an empty bar indents instead.
  const spacerBar = { value: 0, barWidth: spacing / 2, spacing: 0, barBorderWidth: 0 };
  const labelInterval = Math.ceil(VALUE_LABEL_WIDTH / columnWidth);
  const data = bars.map(({ percent, isPartial }, index) => {
    const hasLabel = (bars.length - 1 - index) % labelInterval === 0;
    return {
      value: percent ?? 0,
      frontColor: isPartial ? COLORS.tint : COLORS.action,
      topLabelComponent: () => hasLabel && renderValueLabel(percent),
    };
  });

  return (
    <>
      <BarChart
        {...createAxisProps({ plotWidth, referenceValue, referenceColor })}
        data={[spacerBar, ...data]}
        maxValue={100}
        yAxisLabelTexts={['0', '50', '100']}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        barBorderRadius={RADII.chip}
        barBorderWidth={1.5}
        barBorderColor={COLORS.action}
        disablePress
      />
      <DateAxis
        width={width}
        ticks={bars.map(({ date }, index) => ({ date, x: (index + 0.5) * columnWidth }))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  valueLabel: { width: VALUE_LABEL_WIDTH },
});

export default BarPlot;
