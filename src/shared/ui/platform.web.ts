import type { Language } from '../vocabulary';

/** In rem, so that text follows the browser's font size. */
export const textSize = (points: number) => `${points / 16}rem`;

export const spokenIn = (language: Language) => ({ lang: language });

export function focusText(text: HTMLElement): void {
  text.tabIndex = -1;
  text.focus({ preventScroll: true });
}

/** A browser announces the message's own `role="alert"`. */
export const announce = (): void => undefined;
