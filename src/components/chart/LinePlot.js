import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { downsamplePoints } from '../../../functions/domain/monitoring/chartData';
import { toEpochDay } from '../../../functions/domain/monitoring/dates';
import { roundScore } from '../../../functions/domain/outcomes/measures';
import { COLORS, SPACING } from '../../theme';
import { createAxisProps, PLOT_HEIGHT, PLOT_TOP_PADDING, Y_AXIS_WIDTH } from './chartStyle';
import DateAxis from './DateAxis';

const MAX_DOTTED_POINT_COUNT = 28;
const EDGE_PADDING = SPACING.md;

/** Maps a date to its x position. When the two dates are equal, that is the center. */
const createDateScale = (firstDate, lastDate, plotWidth) => {
  const firstDay = toEpochDay(firstDate);
  const dayCount = toEpochDay(lastDate) - firstDay;
  return date => {
    const ratio = dayCount === 0 ? 0.5 : (toEpochDay(date) - firstDay) / dayCount;
    return EDGE_PADDING + ratio * (plotWidth - 2 * EDGE_PADDING);
  };
};

/** `points` is [{ date, value }], spaced by date. Each of `markerDates` draws a vertical line. */
const LinePlot = ({ points, axis, width, referenceValue, referenceColor, markerDates = [] }) => {
  const plotWidth = width - Y_AXIS_WIDTH;
  const plotPoints = downsamplePoints(points);
  const getX = createDateScale(points[0].date, points[points.length - 1].date, plotWidth);
  const xPositions = [...plotPoints.map(point => getX(point.date)), plotWidth];
  // In gifted-charts, a point's `spacing` is the distance to the next point.
  const data = plotPoints.map(({ value }, index) => ({
    value: value - axis.min,
    spacing: xPositions[index + 1] - xPositions[index],
  }));
  const axisValues = [axis.min, (axis.min + axis.max) / 2, axis.max];

  return (
    <>
      {markerDates.map(date => (
        <View key={date} style={[styles.marker, { left: Y_AXIS_WIDTH + getX(date) }]} />
      ))}
      <LineChart
        {...createAxisProps({
          plotWidth,
          referenceValue: referenceValue - axis.min,
          referenceColor,
        })}
        data={data}
        maxValue={axis.max - axis.min}
        yAxisLabelTexts={axisValues.map(value => String(roundScore(value)))}
        initialSpacing={xPositions[0]}
        color={COLORS.action}
        thickness={2.5}
        dataPointsColor={COLORS.action}
        dataPointsRadius={4}
        hideDataPoints={plotPoints.length > MAX_DOTTED_POINT_COUNT}
      />
      <DateAxis width={width} ticks={plotPoints.map(({ date }) => ({ date, x: getX(date) }))} />
    </>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: PLOT_TOP_PADDING,
    width: 1,
    height: PLOT_HEIGHT,
    backgroundColor: COLORS.progress,
  },
});

export default LinePlot;
