import { provide, vm } from './engine';

const MAX_FRAMES = 5;

/** Everything that went wrong, in order. One is enough to fail the run. */
export const failures: string[] = [];

/** What a script expected did not happen. Its stack would show only the host. */
export class Unmet extends Error {}

export function fail(error: unknown): void {
  const text = error instanceof Error && !(error instanceof Unmet) ? error.stack : error;
  failures.push(
    String(text)
      .split('\n', 1 + MAX_FRAMES)
      .join('\n'),
  );
}

type Report = { message: string; stack: { methodName: string }[] };

/** React Native sends here every `console.error`, and every error in drawing or in a handler. */
export function reportException({ message, stack }: Report): void {
  const frames = stack.map(({ methodName }) => `    at ${methodName}`);
  fail([message.split('\n')[0], ...frames].join('\n'));
}

export function watchForErrors(): void {
  // Without a place to log to, React Native sets up no console.
  provide({ nativeLoggingHook: () => undefined });
  // A release build drops these in silence.
  vm.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => fail(error),
  });
}
