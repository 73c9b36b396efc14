import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Runs a task once the next frame is on screen. Returns how to call it off. */
export function afterPaint(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

export function useAfterFirstPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return painted;
}

type Props = {
  /** It turns out to be in view, and so is drawn at once. */
  unless?: boolean;
  children: ReactNode;
};

/** Draws what is below the fold after the top of the screen. From then on it never lags. */
export const AfterFirstPaint = ({ unless, children }: Props) =>
  (useAfterFirstPaint() || unless) && children;
