import type { CheckView } from '../../../services/plan';
import { allThatFit } from '../../../shared/content/conditions';
import { Line } from '../../../shared/content/schemas/common';

/** Keeps those of a check's lines that are true for this person and place. */
export const ownLines = ({ errands }: CheckView, lines: Line[] = []): string[] =>
  allThatFit(lines, errands[0].situation.facts).map(({ text }) => text);
