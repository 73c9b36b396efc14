import type { Language } from '../i18n/languages';
import type { Tap } from './doubleTap';

/** In rem, so that text follows the browser's font size. */
export const textSize = (points: number, mostScale?: number) =>
  mostScale ? `min(${points / 16}rem, ${points * mostScale}px)` : `${points / 16}rem`;

export const textWidth = textSize;

export const spokenIn = (language: Language) => ({ lang: language });

export const oneLine = { numberOfLines: 1 };

export const TAB_ROLE = 'tab';

/** A key press comes as the browser's own event, with no `nativeEvent`. */
export const tapOf = ({ nativeEvent }: { nativeEvent?: MouseEvent }): Tap => ({
  at: nativeEvent?.timeStamp ?? 0,
  x: nativeEvent?.clientX,
  y: nativeEvent?.clientY,
  count: nativeEvent?.detail,
});

/** After the next paint, since taking focus makes the browser lay the page out at once. */
export function focusText(text: HTMLElement): () => void {
  const before = document.activeElement;
  const timer = setTimeout(() => {
    const now = document.activeElement;
    if (now !== before && now instanceof HTMLInputElement) return;
    text.tabIndex = -1;
    text.focus({ preventScroll: true });
  });
  return () => clearTimeout(timer);
}

export const scrollIntoView = (view: HTMLElement): void =>
  view.scrollIntoView({ block: 'nearest' });

/** A browser announces the message's own `role="alert"`. */
export const announce = (): void => undefined;
