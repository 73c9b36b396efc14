import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { today } from '../../../services/device/clock';
import { savePerson, useQuestionsOf, type CheckView } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { canDecline } from '../../../shared/screening';
import { editRecord, setDeclined } from '../../../shared/stored';
import { Button, Card, ConfirmedButton, Notice, Row } from '../../../shared/ui';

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

/** Ends the follow-up of one result. Its mark stays in the history. */
export function EndFollowUp({ view }: Props) {
  const { reason, record } = view.status;
  const { t } = useWords();
  if (reason !== 'followUp' || !record) return null;
  const end = (backToRoutine: boolean) => editRecord(record.id, { backToRoutine });
  return (
    <ConfirmedButton
      tight
      kind="link"
      label={t('record.backToRoutine')}
      title={t('record.backToRoutineTitle')}
      text={t('record.backToRoutineText')}
      action={t('record.backToRoutineYes')}
      onConfirm={() => savePerson(end(true), { say: t('record.followUpEnded'), undo: end(false) })}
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
