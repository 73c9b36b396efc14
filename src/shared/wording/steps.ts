import type { Errand } from '../access';
import type { Check } from '../content/schemas/check';
import type { Words } from '../i18n/words';
import type { CheckGoal, Wait } from '../stored';

export const AWAITED = ['letter', 'kit', 'call', 'result'] as const;

/** Something that only a later release knows to wait for is worded as an answer that is owed. */
export const awaited = ({ awaits }: Pick<Wait, 'awaits'>) =>
  AWAITED.find((kind) => kind === awaits) ?? 'call';

/** "Cervical screening", or for several, "Cervix, Colorectal". */
export function checkNames(goals: readonly CheckGoal[], checks: readonly Check[]): string {
  const ids = [...new Set(goals.map(({ checkId }) => checkId))];
  const field = ids.length > 1 ? 'shortName' : 'name';
  return ids.map((id) => checks.find((check) => check.id === id)?.[field] ?? id).join(', ');
}

export const waitTitle = (wait: Wait, { t }: Words): string => t(`step.waiting.${awaited(wait)}`);

export const chaseFrom = ({ chaseOn }: Wait, { t, date }: Words): string =>
  t('step.chaseFrom', { date: date(chaseOn) });

/** Beside a status. That of an awaited result already says what is awaited. */
export const waitLine = (wait: Wait, words: Words): string =>
  (wait.awaits === 'result' ? chaseFrom : waitTitle)(wait, words);

/** What has not come, once its day is here. */
export const chaseLine = ({ chasing, wait }: Errand, { t, date }: Words) =>
  chasing && wait ? t(`step.late.${awaited(wait)}`, { date: date(wait.since) }) : undefined;

/** What an errand asks for, where its check's name alone would not say. */
export function errandLabel({ checkId, goal }: CheckGoal, checks: readonly Check[], { t }: Words) {
  const name = checks.find(({ id }) => id === checkId)?.name ?? checkId;
  return goal === 'assessment' ? t('step.assessmentOf', { name }) : name;
}
