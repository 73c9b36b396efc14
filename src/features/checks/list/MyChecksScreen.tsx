import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { useToday } from '../../../services/device/clock';
import { useGuidance, usePlan, useProfile, type CheckView } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { ADULT_AGE, currentAge } from '../../../shared/screening';
import {
  AfterFirstPaint,
  Button,
  Card,
  Heading,
  Notice,
  Row,
  Screen,
  space,
  Stack,
  Text,
} from '../../../shared/ui';
import { CheckCard, CheckRow } from './CheckCard';
import { arrange, overviewOf } from './groups';
import {
  AgePrompt,
  KeepAdvice,
  LeftOutBookings,
  NewGuidancePrompt,
  QuestionsCard,
} from './Prompts';
import { PlanSummary } from './PlanSummary';

const FIRST_PAINT_CARDS = 3;

export function MyChecksScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { checks, guidanceName } = useGuidance();
  const profile = useProfile();
  const statuses = usePlan((plan) => plan.statuses);
  const age = currentAge(profile, useToday());
  const { shown, groups, others, folded } = arrange(usePlan((plan) => plan.checks));
  const forYounger = checks.filter(
    ({ shownFromAge = 0 }) => age >= ADULT_AGE && age < shownFromAge,
  );

  // A follow-up stands above even the questions.
  const pinned = groups[0]?.group === 'follow_up' ? groups[0].views.length : 0;
  const cards = groups.flatMap(({ group, views }) =>
    views.map((view, index) => (
      <Stack key={view.check.id} style={index > 0 && { marginTop: -space.xs }}>
        {index === 0 && <Heading level={2}>{t(`groups.${group}`)}</Heading>}
        <CheckCard view={view} />
      </Stack>
    )),
  );
  const inView = Math.max(pinned, FIRST_PAINT_CARDS);

  return (
    <Screen
      root
      title={t('tabs.MyChecks')}
      corner={
        <Button
          tight
          kind="link"
          icon={FileText}
          label={t('checks.summary')}
          onPress={() => navigate('Summary')}
        />
      }
    >
      <Text preset="small" tone="muted" style={{ marginTop: -space.s - 2 }}>
        {t('checks.basedOn', { count: age, guidance: guidanceName })}
      </Text>
      <AgePrompt />
      <NewGuidancePrompt />
      {age < ADULT_AGE && <Notice tone="attention" text={t('checks.minor')} />}
      <PlanSummary
        overview={overviewOf(statuses, shown)}
        shown={shown.map(({ status }) => status)}
      />
      <Text preset="caption" style={{ textAlign: 'center', marginVertical: -2 }}>
        {t('checks.banner')}
      </Text>
      {cards.slice(0, pinned)}
      <QuestionsCard />
      {cards.slice(pinned, inView)}
      <AfterFirstPaint>
        {cards.slice(inView)}
        <LeftOutBookings />
        <Rows title={t('groups.others')} views={others} />
        {forYounger.map(
          ({ id, youngerNote }) => youngerNote && <Notice key={id} text={youngerNote} />,
        )}
        {profile.familyCancer !== 'no' && (
          <Notice tone="attention" icon={Users} text={t('checks.family')} />
        )}
        <Rows title={t('groups.folded')} views={folded} />
        <Card kind="list">
          <Row small first title={t('record.allHistory')} onPress={() => navigate('History')} />
          <Row
            small
            title={t('checks.changeAnswers')}
            onPress={() => navigate('Tabs', { screen: 'Settings' })}
          />
        </Card>
        <KeepAdvice />
      </AfterFirstPaint>
    </Screen>
  );
}

const Rows = ({ title, views }: { title: string; views: CheckView[] }) =>
  views.length > 0 && (
    <Stack>
      <Heading level={2}>{title}</Heading>
      <Card kind="list">
        {views.map((view, index) => (
          <CheckRow key={view.check.id} view={view} first={index === 0} />
        ))}
      </Card>
    </Stack>
  );
