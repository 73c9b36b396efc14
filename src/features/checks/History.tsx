import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { save, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { endFollowUp } from '../../shared/stored/changes';
import { Button, Card, ConfirmedButton, Row, Section } from '../../shared/ui';
import type { CheckId } from '../../shared/vocabulary';

const FIRST_PAGE = 5;
const NEXT_PAGE = 10;

export function History({ checkId }: { checkId: CheckId }) {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const [shown, setShown] = useState(FIRST_PAGE);
  const records = useStored((state) => state.records)
    .filter((record) => record.checkId === checkId)
    .sort((a, b) => (a.doneOn < b.doneOn ? 1 : -1));
  if (records.length === 0) return null;
  return (
    <Section title={t('record.history')}>
      <Card kind="list">
        {records.slice(0, shown).map(({ id, doneOn, test, needsFollowUp, note }, index) => (
          <Row
            key={id}
            first={index === 0}
            title={date(doneOn)}
            detail={[t(`tests.${test}`), needsFollowUp && t('chips.follow_up'), note]
              .filter(Boolean)
              .join('\n')}
            action={t('common.change')}
            onPress={() => navigate('Record', { checkId, recordId: id })}
          />
        ))}
      </Card>
      {records.length > shown && (
        <Button label={t('record.older')} onPress={() => setShown(shown + NEXT_PAGE)} />
      )}
    </Section>
  );
}

export function EndFollowUp({ checkId }: { checkId: CheckId }) {
  const { t } = useWords();
  return (
    <ConfirmedButton
      label={t('record.backToRoutine')}
      title={t('record.backToRoutineTitle')}
      text={t('record.backToRoutineText')}
      action={t('record.backToRoutineYes')}
      onConfirm={() => save(endFollowUp(checkId))}
    />
  );
}
