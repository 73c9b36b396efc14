import { useGuidance } from '../../../services/plan';
import { CallButton, EmailButton, LinkButton } from '../../../services/ui/hand-off';
import { thingsToHaveReady, type Errand, type ResolvedRoute } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Disclosure, Fact, List, Stack, Text } from '../../../shared/ui';
import { checkNames } from '../../../shared/wording/steps';
import { markSiteWords } from './siteWords';

type Props = { route: ResolvedRoute };

/** What to pick on a booking site. */
export function SiteSteps({ route: { steps, listing }, bare }: Props & { bare?: boolean }) {
  const { t } = useWords();
  return (
    (steps ?? listing) && (
      <Stack gap="xs">
        {!bare && <Text preset="smallStrong">{t('where.onTheSite')}</Text>}
        {steps && <List small numbered items={steps.map(markSiteWords)} />}
        {listing && <LinkButton {...listing} />}
      </Stack>
    )
  );
}

/** What to have ready. Where a step's checks differ in that, each is named. */
export function HaveReady({ errands }: { errands: readonly Errand[] }) {
  const { t } = useWords();
  const { checks } = useGuidance();
  return thingsToHaveReady(errands).map(({ ready, about }, _, all) => {
    const names = checkNames(about, checks);
    return (
      <Fact key={ready} label={all.length > 1 ? t('step.readyFor', { names }) : t('where.ready')}>
        {markSiteWords(ready)}
      </Fact>
    );
  });
}

/** The other numbers, and the other ways in. */
export function OtherContacts({ route }: Props) {
  const { t } = useWords();
  const { otherLines, link, email, needsArea, linkBesideNumber, line } = route;
  const lines = otherLines.map(({ phone, afterDialling, label }) => (
    <Stack key={phone} gap="xs">
      <CallButton phone={phone} afterDialling={afterDialling} />
      {label && (
        <Text preset="caption" tone="muted">
          {label}
        </Text>
      )}
    </Stack>
  ));
  return (
    <>
      {line?.label && <Fact label={t('step.theNumber')}>{line.label}</Fact>}
      {lines.length > 1 ? <Disclosure title={t('where.otherNumbers')}>{lines}</Disclosure> : lines}
      {link && (needsArea || (linkBesideNumber && line)) && <LinkButton {...link} />}
      {email && <EmailButton address={email} />}
    </>
  );
}
