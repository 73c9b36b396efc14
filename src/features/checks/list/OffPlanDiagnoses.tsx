import { useNavigation } from '@react-navigation/native';
import { useGuidance, usePlan, useProfile } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { Button, Notice } from '../../../shared/ui';

/** Each diagnosis that no row speaks of, and what to do about it. */
export function OffPlanDiagnoses() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { checks } = useGuidance();
  const { assessed } = useProfile();
  return usePlan(({ overview }) => overview.offPlan).map((id) => {
    const check = checks.find((it) => it.id === id);
    const followed = assessed[id] === 'followed';
    const diagnosis = check?.hadBefore ?? id;
    return (
      <Notice
        key={id}
        tone={followed ? 'accent' : 'attention'}
        text={t(followed ? 'checks.offPlan.followed' : 'checks.offPlan.ask', { diagnosis })}
      >
        {check && !followed && (
          <Button
            kind="link"
            label={t('verdict.tell')}
            onPress={() => navigate('Verdict', { checkId: id })}
          />
        )}
      </Notice>
    );
  });
}
