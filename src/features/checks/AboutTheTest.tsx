import { useProfile } from '../../services/plan';
import { checks } from '../../shared/content/guidelines';
import { useWords } from '../../shared/i18n';
import { hostOf } from '../../shared/text/host';
import { Card, Disclosure, List, Notice, Section, Stack, Text } from '../../shared/ui';
import type { CheckId } from '../../shared/vocabulary';
import { LinkButton } from '../hand-off';

export function AboutTheTest({ checkId }: { checkId: CheckId }) {
  const { t, say } = useWords();
  const { region } = useProfile();
  const check = checks[checkId];
  const steps = check.howToSteps.filter((step) => (step.region ?? region) === region);
  return (
    <>
      <Section title={t('test.feelsLike')}>
        <Text>{say(check.feelsLike)}</Text>
      </Section>
      <Section title={t('test.howTo')}>
        {check.reviewedBy === null && <Notice tone="attention" text={t('test.aiNotice')} />}
        <List numbered items={steps.map(({ text }) => say(text))} />
      </Section>
      <Section title={t('test.downsides')}>
        <List items={check.downsides.map(say)} />
        <Text preset="small" tone="muted">
          {t('test.ratesDiffer')}
        </Text>
      </Section>
      <Section title={t('test.symptoms')}>
        <Card>
          <Text>{t('test.symptomsLead')}</Text>
          <List items={check.symptoms.map(say)} />
        </Card>
        <Disclosure first title={t('test.references')} detail={t('test.referencesNote')}>
          <Stack gap="none">
            {check.references.map((url) => (
              <LinkButton key={url} url={url} label={hostOf(url)} />
            ))}
          </Stack>
        </Disclosure>
      </Section>
    </>
  );
}
