import { create } from 'zustand';
import type { CheckId } from '../../../shared/content/ids';
import type { Callee } from '../../../shared/ui/navigation';

type HandOff = { checkId: CheckId; place?: Callee; routeId?: string };

/** The call or booking site that the person last left for, until they say how it went. */
export const useLastHandOff = create<HandOff | null>(() => null);

export const noteHandOff = (checkId: CheckId, place?: Callee, routeId?: string): void =>
  useLastHandOff.setState({ checkId, place, routeId }, true);

export const forgetHandOff = (): void => useLastHandOff.setState(null, true);
