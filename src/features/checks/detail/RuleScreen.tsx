import Share from 'lucide-react-native/icons/share-2';
import { LinkButton } from '../../../services/ui/hand-off';
import { shareText } from '../../../services/app/shareText';
import { useGuidance } from '../../../services/plan';
import { usageCounts } from '../../../services/usage-counts';
import { withCheck } from '../../../services/ui/withCheck';
import { byId } from '../../../shared/content/lookup';
import type { Rule } from '../../../shared/content/schemas/rules';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { hostOf } from '../../../shared/wording/host';
import { AfterFirstPaint, Button, Card, Heading, Screen, Stack, Text } from '../../../shared/ui';
import { citationOf, ruleAsText } from '../../../shared/wording/citation';
import { AgeBar } from './AgeBar';

export const RuleScreen = withCheck<ScreenProps<'Rule'>>(function RuleAndSource({ view }) {
  const words = useWords();
  const { t } = words;
  const guidance = useGuidance();
  const { check, status } = view;
  const { rule, familyRule } = status;

  async function shareRules() {
    const texts = [rule, familyRule].flatMap((it) => (it ? ruleAsText(it, guidance, words) : []));
    const say = { copied: t('rule.copied'), failed: t('rule.failed') };
    const outcome = await shareText(texts.join('\n\n\n'), say);
    if (outcome === 'shared' || outcome === 'copied') void usageCounts.count('share');
  }

  return (
    <Screen
      title={t('rule.title')}
      about={check.name}
      footer={
        rule && <Button kind="primary" icon={Share} label={t('rule.share')} onPress={shareRules} />
      }
    >
      <AgeBar status={status} />
      {rule ? <Citation rule={rule} title={t('rule.plain')} /> : <Text>{t('rule.none')}</Text>}
      <AfterFirstPaint>
        {familyRule && <Citation rule={familyRule} title={t('rule.family')} />}
        <Stack gap="xs">
          <Heading level={2} preset="strong">
            {t('rule.notFor')}
          </Heading>
          <Text>{check.notFor}</Text>
        </Stack>
      </AfterFirstPaint>
    </Screen>
  );
});

/** Our words, the source's words and the link, never blended. */
function Citation({ rule, title }: { rule: Rule; title: string }) {
  const words = useWords();
  const { t } = words;
  const guidance = useGuidance();
  const cited = citationOf(rule, guidance, words);
  return (
    <>
      <Stack gap="xs">
        <Heading level={2}>{title}</Heading>
        <Text>{cited.plain}</Text>
        {cited.note && <Text>{cited.note}</Text>}
      </Stack>
      <Card gap="xs">
        <Heading level={3}>{t(cited.quotes.length > 0 ? 'rule.quoted' : 'rule.source')}</Heading>
        {cited.quotes.map((quote) => (
          <Text key={quote} tone="accent" preset="strong" language={cited.quoteLanguage} selectable>
            {quote}
          </Text>
        ))}
        <Text preset="smallStrong">{cited.publisher}</Text>
        <Text preset="small" language={cited.titleLanguage}>
          {cited.title}
        </Text>
        <Text preset="small" tone="muted">
          {cited.checked}
        </Text>
        <Stack gap="none">
          <LinkButton url={cited.url} label={t('rule.open', { site: hostOf(cited.url) })} />
          {rule.alsoSee?.map((id) => {
            const other = byId(guidance.sources, id);
            return (
              <LinkButton
                key={id}
                url={other.url}
                label={t('rule.alsoSee', { title: other.title.value })}
              />
            );
          })}
        </Stack>
      </Card>
    </>
  );
}
