import { routesCheckedOn } from '../../shared/content/routes';
import { useWords } from '../../shared/i18n';
import { hostOf } from '../../shared/text/host';
import { Fact, Stack } from '../../shared/ui';
import { LinkButton } from '../hand-off';
import type { Route } from './chooseRoutes';
import { markSiteWords } from './siteWords';

export function RouteFacts({ route }: { route: Route }) {
  const { t, say, date } = useWords();
  const { callBack } = route;
  const sources = new Set(
    [route.source, ...route.otherLines.map(({ source }) => source)].flatMap((url) => url ?? []),
  );
  return (
    <Stack>
      {(['cost', 'hours', 'ready', 'next'] as const).map((fact) => {
        const text = route[fact];
        return (
          text && (
            <Fact key={fact} label={t(`where.${fact}`)}>
              {markSiteWords(say(text))}
            </Fact>
          )
        );
      })}
      {callBack && (
        <Fact label={t('where.callBack')}>{callBack.callBackHours.map(say).join('\n')}</Fact>
      )}
      {callBack?.url && <LinkButton url={callBack.url} label={t('where.regionalGap')} />}
      {[...sources].map((url) => (
        <LinkButton
          key={url}
          url={url}
          label={t('where.source', { site: hostOf(url), date: date(routesCheckedOn) })}
        />
      ))}
    </Stack>
  );
}
