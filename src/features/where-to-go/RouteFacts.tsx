import { LinkButton } from '../../services/ui/hand-off';
import { useGuidance } from '../../services/plan';
import type { ResolvedRoute } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { hostOf } from '../../shared/wording/host';
import { Fact, Stack } from '../../shared/ui';
import { markSiteWords } from './siteWords';

type Kind = 'cost' | 'hours' | 'ready' | 'next';

/** What to know before taking a way. */
export function RouteFacts({ way, kinds }: { way: ResolvedRoute; kinds: readonly Kind[] }) {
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
export function RouteSources({ way }: { way: ResolvedRoute }) {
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
