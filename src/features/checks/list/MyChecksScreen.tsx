import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useToday } from '../../../services/device/clock';
import { useGuidance, usePlan, useProfile } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { ADULT_AGE, currentAge } from '../../../shared/screening';
import {
  AfterFirstPaint,
  Button,
  Card,
  Heading,
  Notice,
  Screen,
  space,
  Stack,
  Text,
  Wrap,
} from '../../../shared/ui';
import { CheckRow } from './CheckRow';
import { groupsOf } from './groups';
import { NextStep } from './NextStep';
import { OffPlanDiagnoses } from './OffPlanDiagnoses';
import { PlanSummary } from './PlanSummary';
import {
  AgePrompt,
  FamilyNotice,
  KeepAdvice,
  NewGuidancePrompt,
  QuestionsCard,
  StaleGuidance,
} from './Prompts';
import { QuitLine } from './QuitLine';
import { WelcomeBack } from './WelcomeBack';

/** About as many as fit on the first screen. */
const FIRST_PAINT_ROWS = 3;

export function MyChecksScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { checks, guidanceName } = useGuidance();
  const age = currentAge(useProfile(), useToday());
  const groups = groupsOf(usePlan((plan) => plan.checks));
  const forYounger = checks.filter(
    ({ shownFromAge = 0 }) => age >= ADULT_AGE && age < shownFromAge,
  );

  const sections = groups.map(({ group, views }, at) => {
    const above = groups.slice(0, at).flatMap((other) => other.views).length;
    const rows = views.map((view, index) => (
      <CheckRow key={view.check.id} view={view} first={index === 0} />
    ));
    const inView = Math.max(0, FIRST_PAINT_ROWS - above);
    return (
      <AfterFirstPaint key={group} unless={inView > 0}>
        <Stack style={{ gap: 2, marginTop: -space.xs }}>
          <Heading level={2} preset="smallStrong">
            {t(`groups.${group}`)}
          </Heading>
          <Card kind="list" style={{ paddingHorizontal: space.s }}>
            {rows}
          </Card>
        </Stack>
      </AfterFirstPaint>
    );
  });

  return (
    <Screen
      root
      title={t('checks.title')}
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
      <Text preset="small" tone="muted" style={{ marginTop: -space.m, marginBottom: -space.xs }}>
        {t('checks.basedOn', { count: age, guidance: guidanceName })}
      </Text>
      <WelcomeBack />
      <AgePrompt />
      <NewGuidancePrompt />
      <StaleGuidance />
      {age < ADULT_AGE && <Notice tone="attention" text={t('checks.minor')} />}
      <PlanSummary />
      <NextStep />
      <OffPlanDiagnoses />
      <Text preset="caption" style={{ textAlign: 'center', marginVertical: -space.xs }}>
        {t('checks.banner')}
      </Text>
      <QuestionsCard />
      {sections}
      <AfterFirstPaint>
        {forYounger.map(
          ({ id, youngerNote }) => youngerNote && <Notice key={id} text={youngerNote} />,
        )}
        <FamilyNotice />
        <Wrap gap="none" style={{ justifyContent: 'space-between', marginVertical: -space.s }}>
          <Button kind="link" label={t('record.allHistory')} onPress={() => navigate('History')} />
          <Button
            kind="link"
            label={t('checks.changeAnswers')}
            onPress={() => navigate('Tabs', { screen: 'Settings' })}
          />
        </Wrap>
        <QuitLine />
        <KeepAdvice />
      </AfterFirstPaint>
    </Screen>
  );
}
