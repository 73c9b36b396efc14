import { create } from 'zustand';
import type { Change } from '../../shared/stored/changes';

export type Message = { text: string; undo?: Change };

/** A message that cannot be undone has nothing to wait for. */
const SHOWN_MS = 8000;
/** A save often closes its own screen, and its message belongs to the one beneath. */
const OWN_NAVIGATION_MS = 400;

export const useMessage = create<Message | null>(() => null);

export const dismissMessage = (): void => useMessage.setState(null, true);

let fresh: ReturnType<typeof setTimeout> | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;

/** Confirms in view what was just done. */
export function tell(text: string, undo?: Change): void {
  clearTimeout(fresh);
  clearTimeout(expiry);
  fresh = setTimeout(() => (fresh = undefined), OWN_NAVIGATION_MS);
  if (!undo) expiry = setTimeout(dismissMessage, SHOWN_MS);
  useMessage.setState({ text, undo }, true);
}

/** A message stays with the screen on which it was first seen. */
export function screenChanged(): void {
  if (!fresh) dismissMessage();
}
