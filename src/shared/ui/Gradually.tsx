import { startTransition, useEffect, useState, type ReactNode } from 'react';

type Props = { first: number; step: number; children: ReactNode[] };

/** Draws a long list a few items at a time, so that no tap waits for it. A new key starts again. */
export function Gradually({ first, step, children }: Props) {
  const [count, setCount] = useState(first);
  const isDone = count >= children.length;
  useEffect(() => {
    if (isDone) return;
    // The second frame begins only once the first, with what is drawn so far, has been painted.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setCount(count + step)));
    });
    return () => cancelAnimationFrame(frame);
  }, [count, isDone, step]);
  return children.slice(0, count);
}
