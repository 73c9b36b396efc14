import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  CallButton,
  EmailButton,
  LinkButton,
  MapSearchButton,
  noteHandOff,
} from '../../services/ui/hand-off';
import { useDirectory } from '../../services/places';
import { useGuidance } from '../../services/plan';
import type { ResolvedRoute } from '../../shared/access';
import type { PhoneLine } from '../../shared/content/schemas/routes';
import { useWords } from '../../shared/i18n';
import type { StackParams } from '../../shared/ui/navigation';
import { Button, Disclosure, List, Stack, Text, type ButtonKind } from '../../shared/ui';
import { ChooseAreaButton } from './Area';
import { markSiteWords } from './siteWords';

/** Which check a way is being taken for. */
export type Errand = Omit<StackParams['Route'], 'routeId'>;

type Props = { way: ResolvedRoute; errand: Errand; kind: ButtonKind };

const leaving = ({ way, errand }: Omit<Props, 'kind'>) =>
  // An assessment is not the check itself, so there is no booking of the check to ask about.
  errand.assessment ? undefined : () => noteHandOff(errand.checkId, undefined, way.id);

/** A number, always with what it is. */
const Line = ({ line, kind, ...rest }: Props & { line: PhoneLine }) => (
  <Stack gap="xs">
    <CallButton
      kind={kind}
      phone={line.phone}
      afterDialling={line.afterDialling}
      onOpened={leaving(rest)}
    />
    {line.label && (
      <Text preset="caption" tone="muted">
        {line.label}
      </Text>
    )}
  </Stack>
);

function PlacesButton({ way, errand, kind, label }: Props & { label: string }) {
  const { navigate } = useNavigation();
  // Read while the person reads, so that the list opens at once.
  useDirectory(useGuidance().id);
  const open = () => navigate('Places', { checkId: errand.checkId, routeId: way.id });
  return <Button kind={kind} icon={MapPin} label={label} onPress={open} />;
}

/** The one button that takes a way. */
export function MainButton(props: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { way, errand, kind } = props;
  const { id: routeId, line, link, lists, mapSearch } = way;

  if (way.needsArea) return <ChooseAreaButton kind={kind} />;
  if (lists) return <PlacesButton {...props} label={lists.label} />;
  if (line) return <Line {...props} line={line} />;
  if (link) return <LinkButton kind={kind} {...link} onOpened={leaving(props)} />;
  if (mapSearch) return <MapSearchButton kind={kind} what={mapSearch} />;
  const open = () => navigate('ReadAloud', { ...errand, routeId });
  return <Button kind={kind} icon={ALargeSmall} label={t('script.show')} onPress={open} />;
}

/** What goes with the main button: what to pick online, the other numbers, the other ways in. */
export function SecondaryActions(props: Omit<Props, 'kind'>) {
  const { t } = useWords();
  const { steps, otherLines, link, email, needsArea, linkBesideNumber, line } = props.way;
  const lines = otherLines.map((other) => (
    <Line key={other.phone} {...props} kind="secondary" line={other} />
  ));
  return (
    <>
      {steps && (
        <Stack gap="xs">
          <Text preset="smallStrong">{t('where.onTheSite')}</Text>
          <List small numbered items={steps.map(markSiteWords)} />
        </Stack>
      )}
      {lines.length > 1 ? <Disclosure title={t('where.otherNumbers')}>{lines}</Disclosure> : lines}
      {link && (needsArea || (linkBesideNumber && line)) && (
        <LinkButton {...link} onOpened={leaving(props)} />
      )}
      {email && <EmailButton address={email} onOpened={leaving(props)} />}
    </>
  );
}
