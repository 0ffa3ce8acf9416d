import i18n from '../config/i18n';

export const formatDisciplines = disciplines =>
  disciplines.map(discipline => i18n.t(`disciplines.${discipline}`)).join(', ');
