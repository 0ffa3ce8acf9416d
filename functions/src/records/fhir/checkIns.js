import {
  listAnsweredQuestions,
  listAnswerLabels,
  SCALE_MAX,
} from '../../../domain/checkIns/questions.js';
import { createNotes, createReference, createResource, toIsoString } from './elements.js';

const buildItem = (question, answer, language) => {
  const text = question.text[language];
  if (question.type === 'scale') {
    return {
      linkId: question.id,
      text: `${text} (0–${SCALE_MAX})`,
      answer: [{ valueInteger: answer }],
    };
  }
  const labels = listAnswerLabels(question, answer, language);
  return { linkId: question.id, text, answer: labels.map(valueString => ({ valueString })) };
};

export const buildQuestionnaireResponse = (checkIn, { t, language }) => {
  const { answers, note } = checkIn;
  const items = listAnsweredQuestions(answers).map(question =>
    buildItem(question, answers[question.id], language),
  );
  if (note) {
    items.push({
      linkId: 'note',
      text: t('document.record.checkInNote'),
      answer: [{ valueString: note }],
    });
  }
  return createResource('QuestionnaireResponse', checkIn.id, {
    status: 'completed',
    subject: createReference('Patient', checkIn.patientId),
    authored: toIsoString(checkIn.createdAt),
    author: createReference('Patient', checkIn.patientId),
    item: items,
  });
};

/** A check-in's result is its own resource, so that the model's text is not read as an answer. */
export const buildRiskAssessment = (checkIn, { t }) =>
  createResource('RiskAssessment', checkIn.id, {
    status: checkIn.status === 'done' ? 'final' : 'preliminary',
    method: { text: t('document.record.riskMethod') },
    subject: createReference('Patient', checkIn.patientId),
    occurrenceDateTime: toIsoString(checkIn.createdAt),
    basis: [createReference('QuestionnaireResponse', checkIn.id)],
    // Not a `prediction`: Medplum's validator fails rule ras-2 for one with no probability.
    note: [t(`document.record.risk.${checkIn.risk}`), checkIn.summary].flatMap(createNotes),
  });
