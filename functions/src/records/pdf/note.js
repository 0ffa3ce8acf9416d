import { listNoteDetails, listNoteSections } from '../noteContent.js';
import { createDetailTable, createHeading, createPanel, createTitle } from './layout.js';

const buildSection = ({ label, value, signature }) => [
  createHeading(label),
  { text: value },
  ...(signature ? [createPanel([{ text: signature }])] : []),
];

export const buildNoteDocument = (note, format) => {
  const { patientName, patientDob } = note.header;
  return {
    kind: 'note',
    patient: { name: patientName, dob: patientDob },
    fontSize: 11,
    content: [
      createTitle(format.t('document.note.title'), patientName),
      createDetailTable(listNoteDetails(note, format)),
      ...listNoteSections(note, format).flatMap(buildSection),
    ],
  };
};
