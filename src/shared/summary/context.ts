import type { Guidance } from '../content/guidance';
import type { Day } from '../dates';
import type { Words } from '../i18n/words';
import type { Answered } from '../stored';

/** `guidance` and `words` must be in the same language. */
export type SummaryContext = { person: Answered; today: Day; guidance: Guidance; words: Words };
