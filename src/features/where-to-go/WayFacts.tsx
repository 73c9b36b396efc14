import { LinkButton } from '../../services/hand-off';
import { useGuidance } from '../../services/plan';
import type { Way } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { hostOf } from '../../shared/text/host';
import { Fact, Stack } from '../../shared/ui';
import { markSiteWords } from './siteWords';

type Kind = 'cost' | 'hours' | 'ready' | 'next';

/** What to know before taking a way. */
export function WayFacts({ way, kinds }: { way: Way; kinds: readonly Kind[] }) {
  const { t } = useWords();
  return kinds.map(
    (kind) =>
      way[kind] && (
        <Fact key={kind} label={t(`where.${kind}`)}>
          {markSiteWords(way[kind])}
        </Fact>
      ),
  );
}

/** The area's own hours and pages, and where all of it comes from. */
export function WaySources({ way }: { way: Way }) {
  const { t, date } = useWords();
  const { checkedOn } = useGuidance();
  const { callBack, areaLinks, source, line, otherLines } = way;
  const pages = [source, line?.source, ...otherLines.map((other) => other.source)];
  const onePerSite = new Map(pages.flatMap((url) => (url ? [[hostOf(url), url] as const] : [])));
  return (
    <>
      {callBack && <Fact label={t('where.callBack')}>{callBack.hours.join('\n')}</Fact>}
      <Stack gap="none">
        {callBack?.url && <LinkButton url={callBack.url} label={t('where.areaPage')} />}
        {areaLinks.map((link) => (
          <LinkButton key={link.url} {...link} />
        ))}
        {[...onePerSite].map(([site, url]) => (
          <LinkButton
            key={site}
            url={url}
            label={t('where.source', { site, date: date(checkedOn) })}
          />
        ))}
      </Stack>
    </>
  );
}
