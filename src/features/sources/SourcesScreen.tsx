import { build } from '../../shared/content/build';
import { lastCheck } from '../../shared/content/citation';
import { publishers, sources } from '../../shared/content/guidelines';
import { published } from '../../shared/content/lookup';
import { routesCheckedOn } from '../../shared/content/routes';
import type { SourceDocument } from '../../shared/content/schemas/guidelines';
import { useWords } from '../../shared/i18n';
import { hostOf } from '../../shared/text/host';
import { AfterFirstPaint, Card, List, Screen, Section, space, Text } from '../../shared/ui';
import { LinkButton } from '../hand-off';

export function SourcesScreen() {
  const { t, say, date } = useWords();
  const [first, ...others] = publishers.map(({ id, name }) => (
    <Section key={id} title={say(name)}>
      {sources
        .filter(({ publisherId }) => publisherId === id)
        .map((source) => (
          <Source key={source.id} source={source} />
        ))}
    </Section>
  ));
  const credits = [
    t('sources.routes', { date: date(routesCheckedOn) }),
    ...(build.ministryListOn ? [t('sources.ministry', { date: date(build.ministryListOn) })] : []),
    t('sources.positions'),
    t('sources.font'),
  ];
  return (
    <Screen root title={t('tabs.Sources')}>
      <Text>{t('sources.lead')}</Text>
      {first}
      <AfterFirstPaint>
        {others}
        <Section title={t('sources.credits')}>
          <List small items={credits} />
        </Section>
      </AfterFirstPaint>
    </Screen>
  );
}

function Source({ source }: { source: SourceDocument }) {
  const { t, say, date, language } = useWords();
  const title = published(source.title, language);
  const url = published(source.url, language).value;
  const checked = lastCheck(source, language);
  return (
    <Card gap="xs" style={{ paddingBottom: space.xs }}>
      <Text preset="strong" language={title.language}>
        {title.value}
      </Text>
      <Text preset="small" tone="muted">
        {t(`sources.checked.${checked.against}`, { date: date(checked.on) })}
        {source.caveat && ` ${say(source.caveat)}`}
      </Text>
      <LinkButton url={url} label={hostOf(url)} about={title.value} />
    </Card>
  );
}
