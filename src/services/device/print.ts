import type { Summary } from '../../shared/summary';

export type Printer = {
  /** Makes the summary what the browser prints, from its own menu too. Returns how to undo that. */
  load(summary: () => Summary): () => void;
  print(): void;
};

/** A phone shares the summary instead. */
export const printer: Printer | null = null;
