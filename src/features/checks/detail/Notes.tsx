import type { CheckView } from '../../../services/plan';
import { LinkButton } from '../../../services/ui/hand-off';
import { allThatFit } from '../../../shared/content/conditions';
import { Notice } from '../../../shared/ui';

type Props = { view: CheckView; kind: 'bookingNotes' | 'riskNotes' };

/** What the jurisdiction's own bodies say to someone in this situation, each with its source. */
export const Notes = ({ view: { check, routes }, kind }: Props) =>
  allThatFit(check[kind], routes.situation.facts).map(({ text, source }) => (
    <Notice key={text} text={text}>
      <LinkButton {...source} />
    </Notice>
  ));
