// The parts that all three documents share. Lengths are in points.

export const PAGE_MARGIN = 46;
export const CONTENT_WIDTH = 520;
export const CELL_PADDING = 6;

export const COLORS = {
  text: '#1A2B32',
  muted: '#5C6B73',
  accent: '#0B7285',
  accentLight: '#B8E4EE',
  tint: '#E8F7FA',
  line: '#C9D4D9',
  attention: '#92400E',
  attentionTint: '#FFF8E1',
};

const BRAND_MARK = `<svg viewBox="0 0 96 96" width="96" height="96"><rect width="96" height="96" rx="22" fill="${COLORS.accent}"/><g fill="none" stroke-linecap="round" stroke-linejoin="round"><path d="M22 73H40V55H58V37H75" stroke="white" stroke-width="10"/><path d="M31 22V40M22 31H40" stroke="${COLORS.accentLight}" stroke-width="7"/></g></svg>`;
const MARK_SIZE = 44;

const TABLE_LAYOUT = {
  hLineWidth: lineIndex => (lineIndex === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => COLORS.line,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  paddingBottom: () => 2,
};

export const createTitle = (title, subtitle) => ({
  columns: [
    {
      width: CONTENT_WIDTH - MARK_SIZE,
      marginRight: 12,
      stack: [
        { text: title, fontSize: 26, bold: true, color: COLORS.accent, lineHeight: 1 },
        { text: subtitle, fontSize: 16 },
      ],
    },
    { svg: BRAND_MARK, width: MARK_SIZE },
  ],
  marginBottom: 12,
});

export const createHeading = (text, fontSize = 14) => ({
  text,
  fontSize,
  bold: true,
  color: COLORS.accent,
  margin: [0, 14, 0, 3],
  headlineLevel: 1,
});

export const createMutedText = text => ({ text, color: COLORS.muted });

/** `widths` include padding. They are fixed because one long word would widen a flexible column. */
export const createTable = ({ widths, headers, rows }) => {
  const headerRows = headers
    ? [headers.map(cell => ({ bold: true, fillColor: COLORS.tint, ...cell }))]
    : [];
  return {
    layout: TABLE_LAYOUT,
    table: {
      widths: widths.map(width => width - 2 * CELL_PADDING),
      headerRows: headerRows.length,
      dontBreakRows: true,
      body: [...headerRows, ...rows],
    },
  };
};

export const createDetailTable = details =>
  createTable({
    widths: [160, CONTENT_WIDTH - 160],
    rows: details.map(({ label, value }) => [createMutedText(label), { text: value }]),
  });

export const createPanel = (stack, fillColor = COLORS.tint) => ({
  layout: 'noBorders',
  unbreakable: true,
  table: { widths: [CONTENT_WIDTH], body: [[{ stack, fillColor, margin: [10, 6, 10, 4] }]] },
  marginTop: 8,
});
