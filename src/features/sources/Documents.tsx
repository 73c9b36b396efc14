import { LinkButton } from '../../services/ui/hand-off';
import type { Guidance } from '../../shared/content/guidance';
import type { Source } from '../../shared/content/schemas/rules';
import { useWords } from '../../shared/i18n';
import { hostOf } from '../../shared/wording/host';
import { AfterFirstPaint, Card, Heading, space, Stack, Text } from '../../shared/ui';
import { lastChecked, pagesOf } from '../../shared/wording/citation';

const FIRST_PAINT_CARDS = 3;

/** A jurisdiction's documents, grouped by the body that published them. */
export function Documents({ guidance: { publishers, sources } }: { guidance: Guidance }) {
  const pages = pagesOf(sources);
  const cards = publishers.flatMap(({ id, name }) =>
    pages
      .filter(({ publisherId }) => publisherId === id)
      .map((source, index) => (
        <Stack key={source.id}>
          {index === 0 && (
            <Heading level={2} style={{ marginTop: space.s }}>
              {name}
            </Heading>
          )}
          <Document source={source} />
        </Stack>
      )),
  );
  return (
    <>
      {cards.slice(0, FIRST_PAINT_CARDS)}
      <AfterFirstPaint>{cards.slice(FIRST_PAINT_CARDS)}</AfterFirstPaint>
    </>
  );
}

function Document({ source }: { source: Source }) {
  const { title, url } = source;
  return (
    <Card gap="xs" style={{ paddingTop: space.m, paddingBottom: 0 }}>
      <Text preset="smallStrong" language={title.language}>
        {title.value}
      </Text>
      <Text preset="caption" tone="muted">
        {lastChecked(source, useWords())}
      </Text>
      <LinkButton url={url} label={hostOf(url)} about={title.value} />
    </Card>
  );
}
