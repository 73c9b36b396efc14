import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { today } from '../../../services/device/clock';
import { savePerson, useProfile, useQuestionsOf, type CheckView } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { awaitsVerdict, canDecline } from '../../../shared/screening';
import { editRecord, setDeclined } from '../../../shared/stored';
import { Button, Card, ConfirmedButton, Notice, Row, Text } from '../../../shared/ui';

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

export function FoldButton({ view: { status, declined, appointment } }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { checkId } = status;
  const foldAway = () =>
    savePerson(setDeclined(checkId, today()), {
      say: t('checks.folded'),
      undo: setDeclined(checkId, undefined),
      onSaved: navigation.goBack,
    });
  return (
    canDecline(status) &&
    !declined &&
    !appointment &&
    status.state !== 'not_recommended' && (
      <Button tight kind="link" icon={EyeOff} label={t('checks.fold')} onPress={foldAway} />
    )
  );
}

export function Unfold({ view: { status, declined } }: Props) {
  const { t } = useWords();
  return (
    declined && (
      <Notice icon={EyeOff} text={t('checks.isFolded')}>
        <Button
          tight
          kind="link"
          label={t('checks.unfold')}
          onPress={() => savePerson(setDeclined(status.checkId, undefined))}
        />
      </Notice>
    )
  );
}
