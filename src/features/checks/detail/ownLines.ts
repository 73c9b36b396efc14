import type { CheckView } from '../../../services/plan';
import { allThatFit } from '../../../shared/content/conditions';
import { Line } from '../../../shared/content/schemas/common';

/** Keeps those of a check's lines that are true for this person and place. */
export const ownLines = ({ routes }: CheckView, lines: Line[] = []): string[] =>
  allThatFit(lines, routes.situation.facts).map(({ text }) => text);
