// The wording of a signed note, shared by its PDF and its FHIR attachment.
import { formatTimestamp } from '../../domain/format/dates.js';
import { formatNoteHeader, formatSigner, formatVisitSummary } from '../../domain/format/note.js';
import { NOTE_SECTIONS } from '../../domain/notes/sections.js';

const formatSignature = (name, instant, format) =>
  format.t('document.note.signature', { name, time: formatTimestamp(instant, format) });

/** `{ label, value }` rows. */
export const listNoteDetails = ({ header }, format) => [
  ...formatNoteHeader(header, format),
  { label: format.t('document.note.call'), value: formatVisitSummary(header, format) },
];

/** The SOAP sections and then the addenda, as `{ label, value, signature }`. */
export const listNoteSections = ({ header, sections, signedAt, addenda }, format) => {
  const { t } = format;
  const noteSignature = formatSignature(formatSigner(header.signer, format), signedAt, format);
  return [
    ...NOTE_SECTIONS.map(section => ({
      label: t(`note.sections.${section}`),
      value: sections[section] || t('note.header.noneRecorded'),
      signature: section === NOTE_SECTIONS.at(-1) ? noteSignature : null,
    })),
    ...addenda.map(addendum => ({
      label: t('note.addendum.title', { number: addendum.index + 1 }),
      value: addendum.text,
      signature: formatSignature(addendum.authorName, addendum.createdAt, format),
    })),
  ];
};
