import { onDemand } from '../../../services/app/onDemand';
import { useProfile } from '../../../services/plan';

// A booking can be read and saved without it, so a failure to load is no reason for an error screen.
const reader = onDemand(() => import('../../../shared/wording/typedPhone'));

/** Reads numbers as they are written in the person's country. Undefined until it has loaded. */
export function usePhoneReader() {
  const { countryCode } = useProfile();
  const read = reader.useIfLoaded()?.readTypedPhone;
  return read && ((typed: string) => read(typed, countryCode));
}
