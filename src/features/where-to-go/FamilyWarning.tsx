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

/** A relative's cancer that concerns this check, or may. Where it puts them at risk, the status says so. */
export function FamilyWarning({ view: { status } }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { relativesHad, assessed } = useProfile();
  const { checkId, relative, risks } = status;
  if (!familyMatters(status) || risks.length > 0 || assessed[checkId]) return null;
  return (
    <Notice
      tone="attention"
      icon={Users}
      text={t(relative === 'had' ? 'where.family.related' : 'where.family.maybe')}
    >
      {relativesHad === null && (
        <Button
          kind="link"
          tight
          label={t('where.family.which')}
          onPress={() => navigate('Details', { key: 'relativesHad' })}
        />
      )}
    </Notice>
  );
}
