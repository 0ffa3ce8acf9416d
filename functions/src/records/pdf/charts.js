// SVG charts. Their only text is numbers and dates, so nothing needs escaping.
import { HIGH_PAIN_THRESHOLD, MAX_PAIN } from '../../../domain/logs/rules.js';
import { LOW_ADHERENCE_PERCENT } from '../../../domain/monitoring/adherence.js';
import { countDaysBetween } from '../../../domain/time.js';
import { COLORS, CONTENT_WIDTH } from './layout.js';

const HEIGHT = 114;
const PLOT = { left: 32, right: CONTENT_WIDTH - 4, top: 16, bottom: HEIGHT - 26 };
const PLOT_WIDTH = PLOT.right - PLOT.left;
const BAR_WIDTH = 28;
const MAX_PERCENT = 100;

const getY = (value, max) => PLOT.bottom - (value / max) * (PLOT.bottom - PLOT.top);

const drawLabel = (text, x, y, anchor = 'middle', color = COLORS.muted) =>
  `<text x="${x}" y="${y}" font-family="Figtree" font-size="9" text-anchor="${anchor}" fill="${color}">${text}</text>`;

const drawHorizontalLine = (y, attributes) =>
  `<path d="M${PLOT.left} ${y}H${PLOT.right}" ${attributes}/>`;

const createChart = ({ max, unit, threshold }, marks) => {
  const axis = [
    drawHorizontalLine(PLOT.bottom, `stroke="${COLORS.line}"`),
    ...[0, threshold, max].map(value =>
      drawLabel(`${value}${unit}`, PLOT.left - 6, getY(value, max) + 3, 'end'),
    ),
  ];
  const thresholdLine = drawHorizontalLine(
    getY(threshold, max),
    `stroke="${COLORS.attention}" stroke-width="0.8" stroke-dasharray="4 3"`,
  );
  const elements = [...axis, thresholdLine, ...marks].join('');
  return { svg: `<svg width="${CONTENT_WIDTH}" height="${HEIGHT}">${elements}</svg>` };
};

/** `bars` is the result of `createAdherenceBars`. */
export const buildAdherenceChart = (bars, { formatDate }) => {
  const slotWidth = PLOT_WIDTH / bars.length;
  const drawBar = ({ date, percent, isPartial }, index) => {
    const x = PLOT.left + (index + 0.5) * slotWidth;
    const y = getY(percent ?? 0, MAX_PERCENT);
    const fill = isPartial ? COLORS.accentLight : COLORS.accent;
    const year = date.slice(0, 4);
    const isFirstOfYear = !bars[index - 1]?.date.startsWith(year);
    return [
      `<rect x="${x - BAR_WIDTH / 2}" y="${y}" width="${BAR_WIDTH}" height="${PLOT.bottom - y}" rx="3" fill="${fill}"/>`,
      drawLabel(percent === null ? '–' : `${percent}%`, x, y - 4, 'middle', COLORS.text),
      drawLabel(formatDate(date, 'short'), x, PLOT.bottom + 12),
      isFirstOfYear ? drawLabel(year, x, PLOT.bottom + 23) : '',
    ];
  };
  const axis = { max: MAX_PERCENT, unit: '%', threshold: LOW_ADHERENCE_PERCENT };
  return createChart(axis, bars.flatMap(drawBar));
};

/** `points` are `{ date, value }`, oldest first, inside `period`. */
export const buildPainChart = (points, { fromDate, toDate }, { formatDate }) => {
  const dayWidth = PLOT_WIDTH / (countDaysBetween(fromDate, toDate) + 1);
  const positions = points.map(({ date, value }) => [
    PLOT.left + (countDaysBetween(fromDate, date) + 0.5) * dayWidth,
    getY(value, MAX_PAIN),
  ]);
  return createChart({ max: MAX_PAIN, unit: '', threshold: HIGH_PAIN_THRESHOLD }, [
    `<polyline points="${positions.join(' ')}" fill="none" stroke="${COLORS.accent}" stroke-width="1.4" stroke-linejoin="round"/>`,
    ...positions.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="1.9" fill="${COLORS.accent}"/>`),
    drawLabel(formatDate(fromDate), PLOT.left, PLOT.bottom + 12, 'start'),
    drawLabel(formatDate(toDate), PLOT.right, PLOT.bottom + 12, 'end'),
  ]);
};
