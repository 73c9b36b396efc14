import { useCheck, useJourney } from '../../../services/person';
import { allThatFit } from '../../../shared/conditions';
import type { Line } from '../../../shared/content/schemas/common';
import type { CheckStatus } from '../../../shared/screening';

/** A check's words, and a way to keep the lines that are true for this person and place. */
export function usePart(status: CheckStatus) {
  const { situation } = useJourney(status);
  return {
    check: useCheck(status.checkId),
    situation,
    own: (lines: Line[] = []) => allThatFit(lines, situation.facts).map(({ text }) => text),
  };
}
