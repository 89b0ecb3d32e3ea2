import { PRIORITIES } from '../../../rules/review.js';
import { plainWords } from './plainWords.js';
import { PRIORITY_RULES } from './priorityRules.js';

export const BY_REVIEWER = 'reviewer';

/** A priority as it is stored and sorted: the lower, the more pressing. */
export const urgencyOf = (priority) => PRIORITIES.indexOf(priority);

const RULES = Object.entries(PRIORITY_RULES).map(([name, rule]) => ({
  ...rule,
  name,
  pattern:
    rule.en && new RegExp(`\\b(${[...rule.en, ...rule.es].join('|')})\\b`),
}));

/** The columns that rank `{ text, category, serious, injuries }`. */
export function rank(report) {
  const text = plainWords(report.text).join(' ');
  const rule = RULES.find(
    ({ pattern, when }) => when?.(report) || pattern?.test(text),
  );
  return {
    priorityRule: rule.name,
    priorityWords: rule.pattern?.exec(text)[0] ?? null,
    urgency: urgencyOf(rule.priority),
  };
}

export const priorityReason = (rule) =>
  rule === BY_REVIEWER
    ? 'Set by a reviewer'
    : (PRIORITY_RULES[rule] ?? PRIORITY_RULES.ordinary).reason;
