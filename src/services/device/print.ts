import type { Handout } from '../../shared/handout';

export type Printer = {
  /** Makes a handout what the browser prints, from its own menu too. Returns how to undo that. */
  load(handout: () => Handout): () => void;
  print(): void;
};

/** A phone shares the handout as text instead. */
export const printer: Printer | null = null;
