import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { PhoneLine } from '../../shared/content/schemas/routes';
import { useWords } from '../../shared/i18n';
import { Button, Disclosure, List, Stack, Text, type ButtonKind } from '../../shared/ui';
import type { CheckId } from '../../shared/vocabulary';
import { CallButton, LinkButton, MapSearchButton } from '../hand-off';
import { CentresButton } from './CentresScreen';
import type { Route } from './chooseRoutes';
import { ChooseRegionButton } from './HealthRegion';
import { markSiteWords } from './siteWords';

type Props = { route: Route; checkId: CheckId; kind: ButtonKind };

/** A number, always with what it is. */
function Line({ line: { label, ...number }, kind }: { line: PhoneLine; kind: ButtonKind }) {
  const { say } = useWords();
  return (
    <Stack gap="xs">
      <CallButton kind={kind} phone={number.phone} afterDialling={number.afterDialling} />
      {label && (
        <Text preset="small" tone="muted">
          {say(label)}
        </Text>
      )}
    </Stack>
  );
}

/** The one button that takes a route. */
export function MainButton({ route, checkId, kind }: Props) {
  const { t, say, language } = useWords();
  const { navigate } = useNavigation();
  const { id: routeId, phone, url, link, mapSearch, lineLabel } = route;

  if (route.needsRegion) return <ChooseRegionButton kind={kind} />;
  if (route.listsCentres) return <CentresButton kind={kind} checkId={checkId} routeId={routeId} />;
  if (phone) {
    return (
      <Line kind={kind} line={{ phone, afterDialling: route.afterDialling, label: lineLabel }} />
    );
  }
  if (url && link) return <LinkButton kind={kind} url={url} label={say(link.label)} />;
  if (mapSearch) return <MapSearchButton kind={kind} what={mapSearch} />;
  const open = () => navigate('ReadAloud', { checkId, routeId, language });
  return <Button kind={kind} icon={ALargeSmall} label={t('script.show')} onPress={open} />;
}

/** What goes with the main button: what to pick online, the other numbers, the other way in. */
export function OtherWays({ route }: { route: Route }) {
  const { t, say } = useWords();
  const { steps, otherLines, url, link } = route;
  const lines = otherLines.map((line) => <Line key={line.phone} kind="secondary" line={line} />);
  return (
    <>
      {steps && (
        <Stack gap="xs">
          <Text preset="smallStrong">{t('where.onTheSite')}</Text>
          <List small numbered items={steps.map(say).map(markSiteWords)} />
        </Stack>
      )}
      {lines.length > 1 ? <Disclosure title={t('where.otherNumbers')}>{lines}</Disclosure> : lines}
      {url && link && (route.needsRegion || route.hasCallBack) && (
        <LinkButton url={url} label={say(link.label)} />
      )}
    </>
  );
}
