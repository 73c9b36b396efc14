import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { share, type ShareOutcome } from '../../services/share';
import { usageCounts } from '../../services/usage-counts';
import { citationOf } from '../../shared/content/citation';
import { checks, rules, sourceOf, sources } from '../../shared/content/guidelines';
import { byId, published } from '../../shared/content/lookup';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import { hostOf } from '../../shared/text/host';
import { Announced, Button, Card, Heading, Section, Stack, Text } from '../../shared/ui';
import { LinkButton } from '../hand-off';
import { AgeBar } from './AgeBar';

/** Our words, the source's words and the link, never blended. */
export function RuleSection({ status }: { status: CheckStatus }) {
  const { t, say, date, language } = useWords();
  const [shared, setShared] = useState<ShareOutcome>();
  const check = checks[status.checkId];
  const rule = byId(rules, status.ruleId);
  const cited = citationOf(rule, language);
  const { caveat, locator } = sourceOf(rule);

  async function shareRule() {
    const credit = `${cited.publisher}, ${cited.title}`;
    const outcome = await share([say(check.name), ...cited.quotes, credit, cited.url].join('\n'));
    setShared(outcome);
    if (outcome === 'shared' || outcome === 'copied') void usageCounts.count('share');
  }

  return (
    <Section title={t('rule.plain')}>
      <Text>{say(check.purpose)}</Text>
      <AgeBar status={status} />
      <Text>{say(rule.plain)}</Text>
      <Stack gap="xs">
        <Heading level={3}>{t('rule.notFor')}</Heading>
        <Text>{say(check.notFor)}</Text>
      </Stack>

      <Card>
        <Heading level={2} preset="strong">
          {t('rule.quoted')}
        </Heading>
        {cited.quotes.map((quote) => (
          <Text key={quote} tone="accent" preset="strong" language={cited.language} selectable>
            {quote}
          </Text>
        ))}
        <Text preset="small" tone="muted">
          <Text preset="smallStrong">{cited.publisher}</Text>
          {'\n'}
          <Text preset="small" language={cited.language}>
            {cited.title}
            {locator && `. ${locator}`}
          </Text>
          {'\n'}
          {t(`sources.checked.${cited.checked.against}`, { date: date(cited.checked.on) })}
          {caveat && ` ${say(caveat)}`}
        </Text>
        <Stack gap="none">
          <LinkButton url={cited.url} label={t('rule.open', { site: hostOf(cited.url) })} />
          {rule.alsoSee.map((id) => {
            const { title, url } = byId(sources, id);
            const label = t('rule.alsoSee', { title: published(title, language).value });
            return <LinkButton key={id} url={published(url, language).value} label={label} />;
          })}
        </Stack>
        <Button icon={Share} label={t('rule.share')} onPress={shareRule} />
        {(shared === 'copied' || shared === 'failed') && (
          <Announced preset="smallStrong">{t(`rule.${shared}`)}</Announced>
        )}
      </Card>
    </Section>
  );
}
