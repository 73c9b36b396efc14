import type { Check } from '../content/schemas/check';
import type { Words } from '../i18n/words';
import type { CheckStatus } from '../screening';
import type { Appointment } from '../stored';
import type { Entry } from './document';

/** One check of the plan, with what the person has done about it. */
export type Item = {
  status: CheckStatus;
  check: Check;
  appointment: Appointment | undefined;
  declined: boolean;
};

const isDue = ({ state }: CheckStatus) => state === 'due_now' || state === 'due_soon';
const isOpen = ({ appointment, declined }: Item) => !appointment && !declined;

/** The most pressing first. A check takes the first that fits it. */
const ASKED = {
  followUp: ({ status }: Item) => status.reason === 'followUp',
  comeBack: ({ status, appointment }: Item) =>
    status.reason === 'toldDate' && isDue(status) && !appointment,
  relative: ({ status }: Item) => status.relative === 'had' && status.purpose !== 'history',
  due: (item: Item) => isDue(item.status) && isOpen(item),
  history: ({ status }: Item) => status.purpose === 'history',
  result: ({ status }: Item) => status.newestRecord?.result === 'unknown',
  again: (item: Item) => item.status.reason === 'noInterval' && isOpen(item),
  choice: (item: Item) => item.status.state === 'discuss' && isOpen(item),
};
const KINDS = Object.keys(ASKED) as (keyof typeof ASKED)[];
const FOR_ANYONE = ['others', 'signs'] as const;

const FEWEST = 2;
const MOST = 3;

/** Two or three questions, each with the checks that it is about. */
export function questionsOf(items: Item[], { t }: Words): Entry[] {
  const own = KINDS.flatMap((kind) => {
    const names = items
      .filter((item) => KINDS.find((other) => ASKED[other](item)) === kind)
      .map(({ check }) => check.shortName);
    return names.length > 0 ? { title: names.join(', '), lines: [t(`summary.ask.${kind}`)] } : [];
  });
  const general = FOR_ANYONE.map((kind) => ({
    title: t(`summary.askAbout.${kind}`),
    lines: [t(`summary.ask.${kind}`)],
  }));
  return [...own, ...general].slice(0, own.length < FEWEST ? FEWEST : MOST);
}
