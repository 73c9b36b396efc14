import { useCommon } from '../../services/plan';
import { useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import type { CheckRecord } from '../../shared/stored';
import type { Difference } from '../../shared/stored/restore';
import { nameOf } from '../../shared/wording/answers';
import { recordLines } from '../../shared/wording/explain';
import { checkNames } from '../../shared/wording/steps';

/** More would bury the buttons. */
const MOST_NAMED = 8;

/** A line for each thing that differs, the abnormal results first. */
export function useDifferenceLines(differences: readonly Difference[]): string[] {
  const words = useWords();
  const { t, date } = words;
  const { checks } = useCommon();
  const several =
    useStored(({ people }) => people.length > 1) || differences.some(({ person }) => person.name);
  return differences.flatMap(({ person, whole, answers, records, appointments }) => {
    const isAbnormal = ({ result }: CheckRecord) => Number(result === 'abnormal');
    const lines = [
      ...(answers
        ? [t(whole ? 'backup.restore.allAnswers' : 'backup.restore.changedAnswers')]
        : []),
      ...[...records]
        .sort((a, b) => isAbnormal(b) - isAbnormal(a))
        .slice(0, MOST_NAMED)
        .map((record) => {
          const [what] = recordLines(
            record,
            checks.find(({ id }) => id === record.checkId),
            words,
          );
          return `${what} · ${date(record.doneOn)}`;
        }),
      ...(records.length > MOST_NAMED
        ? [t('backup.restore.moreTests', { count: records.length - MOST_NAMED })]
        : []),
      ...appointments.map(
        (it) =>
          `${checkNames(it.checks, checks)} · ${t('booking.reminder', { date: date(it.day) })}`,
      ),
    ];
    return several ? lines.map((line) => `${nameOf(person, words)} · ${line}`) : lines;
  });
}
