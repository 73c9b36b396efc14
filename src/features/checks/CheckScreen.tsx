import Plus from 'lucide-react-native/icons/plus';
import { checks } from '../../shared/content/guidelines';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { Reason } from '../../shared/screening';
import { AfterFirstPaint, Button, Screen, ScrollToTop, space, Stack, Text } from '../../shared/ui';
import { WhereToGo, withStatus } from '../where-to-go';
import { AboutTheTest } from './AboutTheTest';
import { FamilyNote } from './FamilyNote';
import { EndFollowUp, History } from './History';
import { RuleSection } from './RuleSection';
import { StatusSummary } from './StatusSummary';

export const CheckScreen = withStatus<ScreenProps<'Check'>>(function Check({ navigation, status }) {
  const { t, say } = useWords();
  const { checkId } = status;
  const followUp = status.reason === Reason.followUp;
  return (
    <Screen
      title={say(checks[checkId].name)}
      corner={
        <Button
          kind="link"
          icon={Plus}
          label={t('record.add')}
          onPress={() => navigation.navigate('Record', { checkId })}
        />
      }
    >
      <ScrollToTop on={`${status.reason} ${status.nextDue}`} />
      <Stack gap="s" style={{ marginTop: -space.s }}>
        {!followUp && <Text tone="muted">{say(checks[checkId].testName)}</Text>}
        <StatusSummary status={status} />
      </Stack>
      <WhereToGo status={status} />
      <AfterFirstPaint>
        {followUp && <EndFollowUp checkId={checkId} />}
        <FamilyNote />
        <History checkId={checkId} />
        <RuleSection status={status} />
        <AboutTheTest checkId={checkId} />
      </AfterFirstPaint>
    </Screen>
  );
});
