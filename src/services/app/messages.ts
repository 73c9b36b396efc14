import { create } from 'zustand';
import type { Change } from '../../shared/stored/changes';

export type Message = { text: string; undo?: Change; failed?: boolean };

/** A confirmation that cannot be undone has nothing to wait for. */
const SHOWN_MS = 8000;

export const useMessage = create<Message | null>(() => null);

export const dismissMessage = (): void => useMessage.setState(null, true);

let seen: Message | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;

function show(message: Message): void {
  clearTimeout(expiry);
  if (!message.undo && !message.failed) expiry = setTimeout(dismissMessage, SHOWN_MS);
  useMessage.setState(message, true);
}

/** Confirms in view what was just done. To close the screen as well, do both in one commit. */
export const tell = (text: string, undo?: Change): void => show({ text, undo });

/** Says in view what could not be done. */
export const tellFailure = (text: string): void => show({ text, failed: true });

/** The bar calls this once a frame has shown the message. */
export function markSeen(message: Message): void {
  seen = message;
}

/**
 * A message stays with the screen on which it was first seen. A save often closes its own screen:
 * that is reported before any frame has shown its message, however slow the device.
 */
export function screenChanged(): void {
  if (useMessage.getState() === seen) dismissMessage();
}
