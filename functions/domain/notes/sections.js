import { LIMITS } from '../limits.js';

export const EMPTY_SECTIONS = { subjective: '', objective: '', assessment: '', plan: '' };

export const NOTE_SECTIONS = Object.keys(EMPTY_SECTIONS);

export const getSections = ({ subjective, objective, assessment, plan }) => ({
  subjective,
  objective,
  assessment,
  plan,
});

export const hasContent = sections =>
  NOTE_SECTIONS.some(section => /\S/.test(sections[section] ?? ''));

export const isSectionTooLong = text => text.length > LIMITS.noteSectionLength;

/** Adds `paragraph` after `text`, unless `text` already contains it. */
export const appendParagraph = (text, paragraph) =>
  text.includes(paragraph) ? text : [text.trimEnd(), paragraph].filter(Boolean).join('\n\n');
