import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useProfile, type CheckView } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import { Button, Fact, Notice } from '../../shared/ui';

type Props = { view: CheckView };

/** A follow-up or past disease comes before any family history. */
const familyMatters = ({ relative, purpose }: CheckStatus) =>
  relative !== 'no' && purpose !== 'follow_up' && purpose !== 'history';

/** What the guidance itself says about this cancer in the family. */
export function FamilyRuleNote({ view: { status } }: Props) {
  const { t } = useWords();
  const { familyRule } = status;
  if (!familyRule?.note || !familyMatters(status)) return null;
  return <Fact label={t('where.family.rule')}>{familyRule.note}</Fact>;
}

/** Only for a relative's cancer that concerns this check. It leads to an assessment, at any age. */
export function FamilyWarning({ view: { status, routes, assessment } }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { checkId, relative } = status;
  const asked = useProfile().relativesHad !== null;
  if (!assessment || !familyMatters(status)) return null;

  const assess = { checkId, assessment: true };
  const sure = relative === 'had' || asked;
  return (
    <Notice
      tone="attention"
      icon={Users}
      text={t(relative === 'had' ? 'where.family.related' : 'where.family.maybe')}
    >
      {(!sure || status.waiting || assessment.journey.main.id !== routes.journey.main.id) && (
        <Button
          kind="link"
          tight
          label={t(sure ? 'where.family.assess' : 'where.family.which')}
          onPress={() =>
            sure ? navigate('Route', assess) : navigate('Details', { key: 'relativesHad' })
          }
        />
      )}
    </Notice>
  );
}
