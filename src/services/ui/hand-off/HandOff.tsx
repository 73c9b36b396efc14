import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps } from 'react';
import { useIsOffline } from '../../device/connectivity';
import { directionsUrl, mapSearchUrl } from '../../device/maps';
import { useWords } from '../../../shared/i18n';
import { dialDigits } from '../../../shared/wording/phone';
import { Button, Notice, Text, type ButtonKind } from '../../../shared/ui';
import { CopyButton } from './CopyButton';
import { useHandOff } from './useHandOff';

type Shared = { kind?: ButtonKind; about?: string; onOpened?: () => void };

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  url: string;
  onOpened?: () => void;
  /** What to say, and what to offer for copying, when the link does not open. */
  fallback: { message: string; text: string };
};

function HandOff({ url, fallback, onOpened, ...button }: Props) {
  const { open, inDoubt } = useHandOff(url, onOpened);
  return (
    <>
      <Button {...button} onPress={open} />
      {inDoubt && (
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

/** `phone` is a number and nothing else: one from the content, or from `readTypedPhone`. */
export function CallButton({ phone, afterDialling, ...button }: CallProps) {
  const { t } = useWords();
  return (
    <>
      <HandOff
        {...button}
        icon={Phone}
        label={t('handOff.call')}
        number={phone}
        url={`tel:${dialDigits(phone)}`}
        fallback={{ message: t('handOff.callFailed'), text: phone }}
      />
      {afterDialling ? (
        <Text preset="strong">{t('handOff.afterDialling', { steps: afterDialling })}</Text>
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

export function EmailButton({ address, ...button }: Shared & { address: string }) {
  const { t } = useWords();
  return (
    <HandOff
      {...button}
      kind="link"
      role="link"
      icon={Mail}
      label={t('handOff.email', { address })}
      url={`mailto:${address}`}
      fallback={{ message: t('handOff.emailFailed'), text: address }}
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
  const place = `${t(`handOff.${what}Query`)} ${near}`.trim();
  return <MapButton {...button} label={t(`handOff.${what}`)} place={place} />;
}
