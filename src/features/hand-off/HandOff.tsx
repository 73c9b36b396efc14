import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ComponentProps } from 'react';
import { useIsOffline } from '../../services/connectivity';
import { openLink } from '../../services/links';
import { directionsUrl, mapSearchUrl } from '../../services/maps';
import { useWords } from '../../shared/i18n';
import { afterDiallingIn, dialDigits } from '../../shared/text/phone';
import { Button, Notice, Text, type ButtonKind } from '../../shared/ui';
import { CopyButton } from './CopyButton';

type Shared = { kind?: ButtonKind; about?: string };

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  url: string;
  /** What to say, and what to offer for copying, when the link does not open. */
  fallback: { message: string; text: string };
};

function HandOff({ url, fallback, ...button }: Props) {
  const [unopened, setUnopened] = useState<string>();
  return (
    <>
      <Button {...button} onPress={async () => setUnopened((await openLink(url)) ? '' : url)} />
      {unopened === url && (
        <Notice announced text={fallback.message}>
          <Text preset="strong" selectable>
            {fallback.text}
          </Text>
          <CopyButton text={fallback.text} />
        </Notice>
      )}
    </>
  );
}

type CallProps = Shared & { phone: string; afterDialling?: string | null };

export function CallButton({ phone, afterDialling, ...button }: CallProps) {
  const { t, language } = useWords();
  return (
    <>
      <HandOff
        {...button}
        icon={Phone}
        label={t('handOff.call', { phone })}
        url={`tel:${dialDigits(phone)}`}
        fallback={{ message: t('handOff.callFailed'), text: phone }}
      />
      {afterDialling ? (
        <Text preset="strong">
          {t('handOff.afterDialling', { steps: afterDiallingIn(afterDialling, language) })}
        </Text>
      ) : null}
    </>
  );
}

export function LinkButton({ kind = 'link', ...link }: Shared & { url: string; label: string }) {
  const { t } = useWords();
  return (
    <HandOff
      {...link}
      kind={kind}
      role="link"
      icon={ExternalLink}
      fallback={{ message: t('handOff.linkFailed'), text: link.url }}
    />
  );
}

type MapProps = Shared & { label: string; place: string; directions?: boolean };

export function MapButton({ place, directions, label, ...button }: MapProps) {
  const { t } = useWords();
  const offline = useIsOffline();
  return (
    <HandOff
      {...button}
      icon={directions ? Navigation : MapPin}
      label={offline ? t('handOff.offline', { label }) : label}
      disabled={offline}
      url={directions ? directionsUrl(place) : mapSearchUrl(place)}
      fallback={{ message: t('handOff.mapFailed'), text: place }}
    />
  );
}

type SearchProps = Shared & { what: 'clinics' | 'pharmacies'; near?: string };

export function MapSearchButton({ what, near = '', ...button }: SearchProps) {
  const { t } = useWords();
  const place = `${t(`nearby.${what}Query`)} ${near}`.trim();
  return <MapButton {...button} label={t(`nearby.${what}`)} place={place} />;
}
