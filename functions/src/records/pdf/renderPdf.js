import pdfmake from 'pdfmake';
import { assignFonts, FONTS } from './fonts.js';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN } from './layout.js';

const FOOTER_HEIGHT = 58;
const PAGE_NUMBER_WIDTH = 140;
const LOWEST_HEADING_RATIO = 0.86;

const fontPaths = Object.values(FONTS).flatMap(Object.values);
pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => fontPaths.includes(path));

const isStrandedHeading = node =>
  node.headlineLevel === 1 && node.startPosition.verticalRatio > LOWEST_HEADING_RATIO;

// Every page identifies the patient, since printed pages get separated.
const buildFooter = (patient, pageNumbers, { t, formatDate }) => ({
  columns: [
    {
      width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
      text: t('note.header.patientValue', { name: patient.name, dob: formatDate(patient.dob) }),
    },
    { width: PAGE_NUMBER_WIDTH, text: t('document.page', pageNumbers), alignment: 'right' },
  ],
  fontSize: 9,
  color: COLORS.muted,
  margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
});

export const renderPdf = ({ kind, patient, fontSize, content }, format) =>
  pdfmake
    .createPdf({
      info: { title: format.t(`document.${kind}.title`), creator: 'Mendstep' },
      language: format.language,
      pageSize: 'LETTER',
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
      defaultStyle: { font: 'Figtree', fontSize, lineHeight: 1.12, color: COLORS.text },
      content: assignFonts(content),
      footer: (pageNumber, pageCount) =>
        assignFonts(buildFooter(patient, { pageNumber, pageCount }, format)),
      pageBreakBefore: isStrandedHeading,
    })
    .getBuffer();
