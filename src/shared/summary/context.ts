import type { Guidance } from '../content/guidance';
import type { Day } from '../dates';
import type { Words } from '../i18n/words';
import type { CheckStatus } from '../screening';
import type { Answered } from '../stored';

export type SummaryContext = {
  person: Answered;
  today: Day;
  /** Their plan on that day, under the same jurisdiction, in any language. */
  statuses: readonly CheckStatus[];
  /** In the same language as `words`. */
  guidance: Guidance;
  words: Words;
};
