import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { afterPaint } from './AfterFirstPaint';

type Props = { first: number; step: number; children: ReactNode[] };

/** Draws a long list a few items at a time, so that no tap waits for it. A new key starts again. */
export function IncrementalList({ first, step, children }: Props) {
  const [count, setCount] = useState(first);
  const isDone = count >= children.length;
  useEffect(
    () => (isDone ? undefined : afterPaint(() => startTransition(() => setCount(count + step)))),
    [count, isDone, step],
  );
  return children.slice(0, count);
}
