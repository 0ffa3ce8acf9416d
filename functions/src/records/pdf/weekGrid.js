import { formatDose } from '../../../domain/format/dose.js';
import { DAYS_PER_WEEK, listDates } from '../../../domain/monitoring/dates.js';
import { getExerciseText } from '../../../domain/plans/exerciseText.js';
import { countDueOnDate } from '../../../domain/plans/schedule.js';
import { addDays, formatCalendarDate, getWeekStart } from '../../../domain/time.js';
import { CELL_PADDING, COLORS, CONTENT_WIDTH, createMutedText, createTable } from './layout.js';

const DAY_WIDTH = 42;
const BOX_SIZE = 18;
const BOX_GAP = 4;

const buildDayCell = dueCount => {
  if (dueCount === 0) return { ...createMutedText('–'), alignment: 'center' };
  return {
    canvas: Array.from({ length: dueCount }, (_, index) => ({
      type: 'rect',
      x: (DAY_WIDTH - BOX_SIZE) / 2 - CELL_PADDING,
      y: index * (BOX_SIZE + BOX_GAP),
      w: BOX_SIZE,
      h: BOX_SIZE,
      r: 3,
      lineWidth: 1.2,
      lineColor: COLORS.text,
    })),
    margin: [0, 2, 0, BOX_GAP],
  };
};

/** One tick box per session, Monday to Sunday. The schedule repeats, so the grid fits any week. */
export const buildWeekGrid = (plan, format) => {
  const { t, language } = format;
  const firstFullWeekStart = addDays(getWeekStart(plan.effectiveFrom), DAYS_PER_WEEK);
  const dates = listDates(firstFullWeekStart, addDays(firstFullWeekStart, DAYS_PER_WEEK - 1));
  const buildDayHeader = date => ({
    text: formatCalendarDate(date, 'ddd', language).replace('.', ''),
    fontSize: 13,
    alignment: 'center',
  });
  const buildRow = (item, index) => [
    {
      stack: [
        {
          text: `${index + 1}. ${getExerciseText(item.exercise, language).title}`,
          fontSize: 15,
          bold: true,
        },
        { text: formatDose(item, format), fontSize: 13, lineHeight: 1 },
      ],
    },
    ...dates.map(date => buildDayCell(countDueOnDate(item, date))),
  ];
  return createTable({
    widths: [CONTENT_WIDTH - DAYS_PER_WEEK * DAY_WIDTH, ...dates.map(() => DAY_WIDTH)],
    headers: [{ text: t('document.program.weekOf'), fontSize: 13 }, ...dates.map(buildDayHeader)],
    rows: plan.items.map(buildRow),
  });
};
