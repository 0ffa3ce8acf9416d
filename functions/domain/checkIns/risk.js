import { isHighPain } from '../logs/rules.js';
import { listWarningSignIds } from './warningSigns.js';

/** In ascending order. */
export const RISKS = ['low', 'medium', 'high'];

const RISK_RULES = [
  { id: 'warningSign', risk: 'high', isMet: answers => listWarningSignIds(answers).length > 0 },
  { id: 'highPain', risk: 'medium', isMet: answers => isHighPain(answers.pain) },
  { id: 'painAlert', risk: 'medium', isMet: (answers, metrics) => metrics.hasOpenPainAlert },
  { id: 'worseFunction', risk: 'medium', isMet: answers => answers.functionChange === 'worse' },
];

export const getHigherRisk = (firstRisk, secondRisk) =>
  RISKS.indexOf(firstRisk) >= RISKS.indexOf(secondRisk) ? firstRisk : secondRisk;

/** The risk below which the model cannot go, with the ids of the fixed rules that were met. */
export const assessMinimumRisk = (answers, metrics) => {
  const metRules = RISK_RULES.filter(rule => rule.isMet(answers, metrics));
  return {
    minimumRisk: metRules.map(rule => rule.risk).reduce(getHigherRisk, 'low'),
    riskRuleIds: metRules.map(rule => rule.id),
  };
};

/** Without the model's result, only a risk that the fixed rules raised is worth stating. */
export const hasReportableRisk = checkIn => checkIn.status === 'done' || checkIn.risk !== 'low';
