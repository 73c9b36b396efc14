import { useState } from 'react';
import { useToday } from '../../../services/device/clock';
import { useCheck, usePerson } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { withItem, type CheckRecord } from '../../../shared/stored';
import { Button, Dialog, FieldError, Radios, Text } from '../../../shared/ui';
import { testName } from '../../../shared/wording/explain';
import { redated, samePair, unorderedPairs, type Pair } from './order';

type Props = {
  /** The record about to be saved. */
  record: CheckRecord;
  /** Given the records whose dates the answers narrowed, which may include the new one. */
  onAnswered: (narrowed: CheckRecord[]) => void;
  onClose: () => void;
};

/** "Which came first?", for each pair in doubt in turn. */
export function OrderQuestion({ record, onAnswered, onClose }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const check = useCheck(record.checkId);
  const records = usePerson((person) => person.records);
  const [done, setDone] = useState({ asked: [] as Pair[], narrowed: [] as CheckRecord[] });
  const [first, setFirst] = useState<keyof Pair | null>();

  function nextAfter({ asked, narrowed }: typeof done) {
    const current = (it: CheckRecord) => narrowed.find(({ id }) => id === it.id) ?? it;
    const others = records.map((it) => (it.id === record.id ? it : current(it)));
    return unorderedPairs(current(record), others, check, today).find(
      (pair) => !asked.some((other) => samePair(pair, other)),
    );
  }
  const pair = nextAfter(done);
  if (!pair) return null;

  const moved = first ? redated(pair, first, today) : undefined;
  const goOn = () => {
    if (!first) return setFirst(null);
    const next = {
      asked: [...done.asked, pair],
      narrowed: moved ? withItem(done.narrowed, moved) : done.narrowed,
    };
    if (!nextAfter(next)) {
      onClose();
      return onAnswered(next.narrowed);
    }
    setDone(next);
    setFirst(undefined);
  };
  return (
    <Dialog title={t('record.order.title')} onClose={onClose}>
      <Text tone="muted">{t('record.order.text')}</Text>
      <Radios<typeof first>
        label={t('record.order.title')}
        options={(['abnormal', 'settling'] as const).map((value) => ({
          value,
          label: testName(pair[value], check, words),
          hint: `${words.date(pair[value].doneOn)} · ${t(`record.results.${pair[value].result}.short`)}`,
        }))}
        value={first}
        onChange={setFirst}
      />
      <FieldError>{first === null ? t('problems.unanswered') : undefined}</FieldError>
      {moved && (
        <Text preset="small">{t('record.order.redated', { date: words.date(moved.doneOn) })}</Text>
      )}
      <Button kind="primary" label={t('common.continue')} onPress={goOn} />
      <Button kind="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
