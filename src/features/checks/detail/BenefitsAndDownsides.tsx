import type { CheckView } from '../../../services/plan';
import { LinkButton } from '../../../services/ui/hand-off';
import { firstAboutEach } from '../../../shared/content/conditions';
import type { Effect } from '../../../shared/content/schemas/check';
import { useWords } from '../../../shared/i18n';
import { Card, Heading, space, Text } from '../../../shared/ui';
import { RateDots } from './RateDots';

/** What a test achieves and what it can cost, with only the figures that cover this person. */
export function BenefitsAndDownsides({ view: { check, errands } }: { view: CheckView }) {
  const { t } = useWords();
  const cardsOf = (effects: Effect[]) =>
    firstAboutEach(effects, errands[0].situation.facts).map((effect) => (
      <EffectCard key={effect.text} {...effect} />
    ));
  const benefits = cardsOf(check.benefits);
  return (
    <>
      <Heading level={3}>{t('test.benefits')}</Heading>
      {benefits.length > 0 ? benefits : <Text preset="small">{t('test.noFigure')}</Text>}
      <Heading level={3}>{t('test.downsides')}</Heading>
      {cardsOf(check.downsides)}
    </>
  );
}

function EffectCard({ text, period, rate, caveat, source }: Effect) {
  return (
    <Card gap="xs" style={[{ padding: space.m }, source && { paddingBottom: space.xs }]}>
      <Text preset="small">{text}</Text>
      {period && (
        <Text preset="caption" tone="muted">
          {period}
        </Text>
      )}
      {rate && <RateDots {...rate} />}
      {caveat && <Text preset="caption">{caveat}</Text>}
      {source && <LinkButton {...source} />}
    </Card>
  );
}
