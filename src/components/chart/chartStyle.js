import { COLORS, TYPOGRAPHY } from '../../theme';

export const PLOT_HEIGHT = 130;
export const PLOT_TOP_PADDING = 16;
export const Y_AXIS_WIDTH = 30;

/** The gifted-charts props that every chart shares. A `referenceValue` draws a dashed line. */
export const createAxisProps = ({ plotWidth, referenceValue, referenceColor }) => ({
  width: plotWidth,
  height: PLOT_HEIGHT,
  endSpacing: 0,
  disableScroll: true,
  noOfSections: 2,
  rulesType: 'solid',
  rulesColor: COLORS.sunken,
  xAxisColor: COLORS.track,
  xAxisLabelsHeight: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: PLOT_TOP_PADDING,
  yAxisLabelWidth: Y_AXIS_WIDTH,
  yAxisTextStyle: { ...TYPOGRAPHY.caption, color: COLORS.textSecondary },
  // The plot has a fixed size. The sentence above it carries the content at any text size.
  allowFontScaling: false,
  showReferenceLine1: referenceValue !== undefined,
  referenceLinesOverChartContent: false,
  referenceLine1Position: referenceValue,
  referenceLine1Config: {
    color: referenceColor,
    width: plotWidth,
    type: 'dashed',
    dashWidth: 5,
    dashGap: 4,
  },
});
