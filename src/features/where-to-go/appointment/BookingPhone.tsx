import { CallButton } from '../../../services/ui/hand-off';
import { useWords } from '../../../shared/i18n';
import { Text } from '../../../shared/ui';
import { isMenuOption } from '../../../shared/wording/phone';
import { usePhoneReader } from './usePhoneReader';

/** A number as the person typed it. It has a Call button only when it is sure what to dial. */
export function BookingPhone({ typed }: { typed: string }) {
  const { t } = useWords();
  const phone = usePhoneReader()?.(typed);
  if (!phone) return <Text selectable>{typed}</Text>;
  const { number, extension, note } = phone;
  return (
    <>
      <CallButton
        phone={number}
        afterDialling={
          extension && !isMenuOption(extension)
            ? t('booking.dialExtension', { extension })
            : extension
        }
      />
      {note && <Text tone="muted">{note}</Text>}
    </>
  );
}
