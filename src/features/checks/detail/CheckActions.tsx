import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { saveAndTell } from '../../../services/messages';
import { useProgress } from '../../../services/person';
import { save } from '../../../services/storage';
import { useWords } from '../../../shared/i18n';
import type { CheckStatus } from '../../../shared/screening';
import { editRecord, setProgress } from '../../../shared/stored/changes';
import { Button, Card, ConfirmedButton, Notice, Row } from '../../../shared/ui';
import type { CheckId } from '../../../shared/vocabulary';
import { canFold } from '../list/groups';
import { useDecidingQuestion, useQuestionsOf } from '../../../services/questions';

type Props = { status: CheckStatus };

/** The details that would change this check, where the top of the screen does not already ask. */
export function OpenQuestions({ status }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const deciding = useDecidingQuestion(status);
  return useQuestionsOf(status.checkId).map(
    ({ key, about }) =>
      key !== deciding?.key &&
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
export function EndFollowUp({ status: { reason, record } }: Props) {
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
      onConfirm={() => saveAndTell(end(true), t('record.followUpEnded'), end(false))}
    />
  );
}

const fold = (checkId: CheckId, folded: boolean) => setProgress(checkId, { folded });

export function FoldButton({ status }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { checkId } = status;
  const { folded, booking } = useProgress(checkId);
  async function foldAway() {
    if (await saveAndTell(fold(checkId, true), t('checks.folded'), fold(checkId, false))) {
      navigation.goBack();
    }
  }
  return (
    canFold(status) &&
    !folded &&
    !booking &&
    status.state !== 'not_recommended' && (
      <Button tight kind="link" icon={EyeOff} label={t('checks.fold')} onPress={foldAway} />
    )
  );
}

export function Unfold({ status }: Props) {
  const { t } = useWords();
  const { checkId } = status;
  return (
    useProgress(checkId).folded &&
    canFold(status) && (
      <Notice icon={EyeOff} text={t('checks.isFolded')}>
        <Button
          tight
          kind="link"
          label={t('checks.unfold')}
          onPress={() => save(fold(checkId, false))}
        />
      </Notice>
    )
  );
}
