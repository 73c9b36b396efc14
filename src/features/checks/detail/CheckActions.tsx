import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { today } from '../../../services/device/clock';
import {
  savePerson,
  usePerson,
  useProfile,
  useQuestionsOf,
  type CheckView,
} from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { awaitsVerdict, canDecline } from '../../../shared/screening';
import { editRecord, setDeclined } from '../../../shared/stored';
import { Button, Card, ConfirmedButton, Notice, Row, Text } from '../../../shared/ui';
import { testName } from '../../../shared/wording/explain';

type Props = { view: CheckView };

/** The details that would change this check, where the top of the screen does not already ask. */
export function OpenQuestions({ view: { status, deciding } }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return useQuestionsOf(status.checkId).map(
    ({ key, about }) =>
      key !== deciding &&
      about !== 'lastTest' &&
      about !== 'relativesHad' && (
        <Card key={key} kind="invite">
          <Row
            small
            first
            title={t(`details.${about}.short`)}
            detail={t('details.mayChange')}
            onPress={() => navigate('Details', { key })}
          />
        </Card>
      ),
  );
}

/** Leads to what a professional decided: to say it, or to change it. */
export function VerdictLink({ view: { status } }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { checkId, unsettled, diagnoses } = status;
  const said = useProfile().assessed[checkId];
  const open = () => navigate('Verdict', { checkId });
  if (awaitsVerdict(status))
    return <Button tight kind="link" label={t('verdict.tell')} onPress={open} />;
  if (!said && unsettled.length + diagnoses.length === 0) return null;
  return (
    <>
      {said === 'routine' && <Text preset="small">{t('verdict.saidRoutine')}</Text>}
      <Button tight kind="link" label={t('verdict.change')} onPress={open} />
    </>
  );
}

export function DropReturnDate({ view }: Props) {
  const { reason, record } = view.status;
  const { t } = useWords();
  if (reason !== 'toldDate' || !record) return null;
  const drop = () =>
    savePerson(editRecord(record.id, { returnOn: null }), {
      say: t('record.return.dropped'),
      undo: editRecord(record.id, { returnOn: record.returnOn }),
    });
  return (
    <ConfirmedButton
      kind="link"
      label={t('record.return.drop')}
      title={t('record.return.dropTitle')}
      text={t('record.return.dropText')}
      action={t('record.return.dropYes')}
      onConfirm={drop}
    />
  );
}

/** One button for each result that is awaited, whatever else the check needs. */
export function AddResult({ view: { check, status } }: Props) {
  const words = useWords();
  const { navigate } = useNavigation();
  const pending = usePerson(({ records }) => records).filter(
    ({ checkId, result }) => checkId === check.id && result === 'pending',
  );
  // The status above names the test only when it is the one thing awaited.
  const named = status.reason === 'awaitingResult' && pending.length === 1;
  return pending.map((record) => (
    <Button
      key={record.id}
      label={words.t(named ? 'record.addResult' : 'record.addResultOf', {
        test: testName(record, check, words),
        date: words.date(record.doneOn),
      })}
      onPress={() =>
        navigate('Record', { checkId: check.id, recordId: record.id, resultOnly: true })
      }
    />
  ));
}

/** One that an earlier release folded away can still be decided against. */
export function DeclineButton({ view: { status, declined, declinedOn, appointment } }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { checkId, need, state } = status;
  const nothingAhead = need === 'none' || need === 'followed' || state === 'done';
  if (!canDecline(status) || nothingAhead || declinedOn || appointment) return null;
  const decline = () =>
    savePerson(setDeclined(checkId, today()), {
      say: t('checks.decline.saved'),
      undo: setDeclined(checkId, declined ? null : undefined),
      onSaved: navigation.goBack,
    });
  return (
    <Button
      tight
      kind="link"
      icon={CircleMinus}
      label={t('checks.decline.action')}
      onPress={decline}
    />
  );
}

export function DeclinedNotice({ view: { status, declined, declinedOn } }: Props) {
  const { t, when } = useWords();
  if (!declined) return null;
  const putBack = () =>
    savePerson(setDeclined(status.checkId, undefined), {
      say: t('checks.decline.isBack'),
      undo: setDeclined(status.checkId, declinedOn ?? null),
    });
  return (
    <Notice
      icon={CircleMinus}
      text={
        declinedOn
          ? t('checks.decline.on', { when: when(declinedOn) })
          : t('checks.decline.undated')
      }
    >
      <Button tight kind="link" label={t('checks.decline.putBack')} onPress={putBack} />
    </Notice>
  );
}
