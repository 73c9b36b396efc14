import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import type { ResolvedRoute } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Button, type ButtonKind } from '../../../shared/ui';
import type { StepParams } from '../../../shared/ui/navigation';
import { onDemand } from '../../app/onDemand';
import { usePlacesAhead } from '../../places/usePlacesAhead';
import { useGuidance } from '../../plan';
import { CallButton, LinkButton, MapSearchButton } from '../hand-off';

// The search for a town stays out of start-up.
const HomeAreaPicker = onDemand(() => import('../HomeAreaPicker')).screen('HomeAreaPicker');

function ChooseArea({ kind }: { kind: ButtonKind }) {
  const { t } = useWords();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        icon={MapPin}
        label={t('where.chooseArea')}
        onPress={() => setPicking(true)}
      />
      {picking && <HomeAreaPicker onClose={() => setPicking(false)} />}
    </>
  );
}

function ListButton(props: { kind: ButtonKind; label: string; onPress: () => void }) {
  usePlacesAhead(useGuidance().id);
  return <Button {...props} icon={MapPin} />;
}

type Props = {
  route: ResolvedRoute;
  /** The step that the button belongs to. */
  params: StepParams;
  kind?: ButtonKind;
  /** It stands on the step's own screen, which then need not be opened. */
  onItsScreen?: boolean;
};

/**
 * The one button that takes a route. From anywhere else it also opens the step, so that the words
 * and the outcomes are in view on return from the dialler or the site.
 */
export function StepButton({ route, params, kind = 'primary', onItsScreen }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { line, link, lists, mapSearch } = route;
  const open = onItsScreen ? undefined : () => navigate('Step', params);

  if (route.needsArea) return <ChooseArea kind={kind} />;
  if (lists) {
    const list = () => navigate('Places', { ...params, routeId: route.id });
    return <ListButton kind={kind} label={lists.label} onPress={list} />;
  }
  if (line) {
    return (
      <CallButton
        kind={kind}
        phone={line.phone}
        afterDialling={line.afterDialling}
        onOpened={open}
      />
    );
  }
  if (link) return <LinkButton kind={kind} {...link} onOpened={open} />;
  if (mapSearch) return <MapSearchButton kind={kind} what={mapSearch} onOpened={open} />;
  return open && <Button kind={kind} icon={ALargeSmall} label={t('script.show')} onPress={open} />;
}
