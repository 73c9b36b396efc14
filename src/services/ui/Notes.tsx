import type { Errand } from '../../shared/access';
import { allThatFit } from '../../shared/content/conditions';
import { Notice } from '../../shared/ui';
import { useCheck } from '../plan';
import { LinkButton } from './hand-off';

type Props = { errand: Errand; kind: 'bookingNotes' | 'riskNotes' };

/** What the jurisdiction's own bodies say to someone in this situation, each with its source. */
export function Notes({ errand: { checkId, situation }, kind }: Props) {
  return allThatFit(useCheck(checkId)[kind], situation.facts).map(({ text, source }) => (
    <Notice key={text} text={text}>
      <LinkButton {...source} />
    </Notice>
  ));
}
