import { now, runFor } from './clock';
import { isIos } from './engine';
import { emit, rootViews, WINDOW, type View } from './fabric';
import { failures, Unmet } from './failures';
import { control, texts, textsIn, type Role } from './screen';

/** What a script can do. It runs inside Hermes, so it has nothing of Node's. */

export { handedOver } from './modules/handedOver';
export { stored } from './modules/libraries';
export { texts };

/** Between two gestures, so that none is taken for a double tap. */
const PAUSE_MS = 1000;
const PATIENCE_MS = 5000;

/** Lets the app work until `find` gives something, and no longer. The first error ends the wait. */
export async function until<T>(what: string, find: () => T): Promise<NonNullable<T>> {
  const found = await runFor(PATIENCE_MS, () => failures.length > 0 || find());
  if (!found || failures.length > 0) throw new Unmet(`Stopped while waiting for ${what}.`);
  return found as NonNullable<T>;
}

/** Waits for a text that holds these words, and gives the whole of it. */
export const shown = (words: string): Promise<string> =>
  until(`the text "${words}"`, () => texts().find((text) => text.includes(words)));

/**
 * Lets the app work, and gives the real time at the end of the first task after which all of these
 * words showed. The trees are searched only afterwards, so that searching takes none of that time.
 */
export async function shownAt(...words: string[]): Promise<number> {
  const trees: { root: View[]; at: number }[] = [];
  await runFor(PAUSE_MS, () => {
    const root = rootViews();
    if (root !== trees.at(-1)?.root) trees.push({ root, at: Date.now() });
  });
  const first = trees.find(({ root }) => {
    const inView = textsIn(root);
    return words.every((part) => inView.some((text) => text.includes(part)));
  });
  if (!first) throw new Unmet(`Never shown together: "${words.join('", "')}".`);
  return first.at;
}

async function reach(role: Role, name: string) {
  await runFor(PAUSE_MS);
  return until(`the ${role} "${name}"`, () => control(role, name));
}

/** Gives the real time at which the finger lifted, for a benchmark to count from. */
export async function tap(name: string, role: Role = 'button'): Promise<number> {
  // iOS has no role for a tab.
  const view = await reach(role === 'tab' && isIos ? 'button' : role, name);
  const place = { pageX: WINDOW.width / 2, pageY: WINDOW.height / 2, locationX: 1, locationY: 1 };
  const touch = { ...place, identifier: 0, target: view.tag, timestamp: now() };
  emit(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  await runFor(0);
  const liftedAt = Date.now();
  emit(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  return liftedAt;
}

export async function type(label: string, text: string): Promise<void> {
  const field = await reach('textbox', label);
  emit(field, 'topChange', { text, eventCount: Number(field.props.mostRecentEventCount) + 1 });
}

export function expectIn(actual: string, part: string): void {
  if (!actual.includes(part)) throw new Unmet(`Expected "${part}" in: ${actual}`);
}
