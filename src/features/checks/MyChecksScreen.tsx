import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../services/clock';
import { useProfile, useStatuses } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import { ADULT_AGE, ageOn } from '../../shared/screening';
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
} from '../../shared/ui';
import { CheckCard } from './CheckCard';
import { FamilyNote } from './FamilyNote';
import { emptyState, grouped } from './groups';

export function MyChecksScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const statuses = useStatuses();
  const age = ageOn(useProfile(), useToday());
  const empty = emptyState(statuses);
  const [first, ...others] = grouped(statuses).map(({ group, statuses: inGroup }) => (
    <Stack key={group}>
      <Heading level={2}>{t(`groups.${group}`)}</Heading>
      {inGroup.map((status) => (
        <CheckCard key={status.checkId} status={status} />
      ))}
    </Stack>
  ));
  return (
    <Screen root title={t('tabs.MyChecks')}>
      <Wrap gap="none" style={{ marginVertical: -space.m, columnGap: space.s }}>
        <Text preset="small" tone="muted">
          {t('checks.basedOn', { count: age })} ·
        </Text>
        <Button
          kind="link"
          label={t('common.change')}
          about={t('questions.age.short')}
          onPress={() => navigate('EditAnswer', { question: 'age' })}
        />
      </Wrap>
      <Notice text={t('checks.banner')} />
      {age < ADULT_AGE && <Notice tone="attention" text={t('checks.minor')} />}
      {empty && (
        <>
          <Card>
            <Heading level={2}>{t('checks.empty')}</Heading>
            {empty.firstAge !== null && (
              <Text>{t('checks.firstAge', { age: empty.firstAge })}</Text>
            )}
          </Card>
          <FamilyNote />
        </>
      )}
      {first}
      <AfterFirstPaint>
        {others}
        {!empty && <FamilyNote />}
      </AfterFirstPaint>
    </Screen>
  );
}
