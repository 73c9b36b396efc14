import { useGuidance } from '../../../services/plan';
import { LinkButton } from '../../../services/ui/hand-off';
import type { ResolvedRoute } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Fact, Stack } from '../../../shared/ui';
import { hostOf } from '../../../shared/wording/host';
import { markSiteWords } from './siteWords';

type Kind = 'cost' | 'hours' | 'ready' | 'next';

/** What to know before taking a route. */
export function RouteFacts({ route, kinds }: { route: ResolvedRoute; kinds: readonly Kind[] }) {
  const { t } = useWords();
  return kinds.map(
    (kind) =>
      route[kind] && (
        <Fact key={kind} label={t(`where.${kind}`)}>
          {markSiteWords(route[kind])}
        </Fact>
      ),
  );
}

/** The area's own hours and pages, and where all of it comes from. */
export function RouteSources({ route }: { route: ResolvedRoute }) {
  const { t, date } = useWords();
  const { checkedOn } = useGuidance();
  const { callBack, areaLinks, source, line, otherLines } = route;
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
