import { useState } from 'react';
import { today } from '../../../services/device/clock';
import { savePerson, useGuidance } from '../../../services/plan';
import {
  canEnd,
  outcomesOf,
  startOver,
  undoFor,
  type Errand,
  type Outcome,
  type Step,
} from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { including } from '../../../shared/stored';
import { Button, Checkbox, Dialog, Heading, space, Stack, Text, Wrap } from '../../../shared/ui';
import type { StepParams } from '../../../shared/ui/navigation';
import { awaited, errandLabel } from '../../../shared/wording/steps';
import { useNoteOutcome } from './useNoteOutcome';
import { keyOf } from './useStep';

type Props = { errands: Step['errands']; params: StepParams; onSaved: () => void };

/** How it went. With several checks it asks which of them that is true of. */
export function Outcomes({ errands, params, onSaved }: Props) {
  const { t } = useWords();
  const [asked, setAsked] = useState<Outcome>();
  const note = useNoteOutcome(params, onSaved);
  const { place } = params;
  const [lead] = errands;
  const concerned = (outcome: Outcome) => errands.filter((errand) => canEnd(errand, outcome));
  // A booking's own form asks which checks it covers.
  const asks = (outcome: Outcome) =>
    concerned(outcome).length > 1 && outcome !== 'booked' && outcome !== 'noAnswer';

  // Until one place of a list is called, there is no call to tell of.
  const offered = outcomesOf(errands).filter(
    (outcome) => !lead.route.lists || place || (outcome !== 'call' && outcome !== 'noAnswer'),
  );

  function labelOf(outcome: Outcome) {
    if (outcome === 'noLuck' && lead.route.lists && !place) return t('step.outcomes.noneHelped');
    if (outcome === 'came')
      return t(`step.came.${awaited({ awaits: concerned(outcome)[0]?.chasing ?? '' })}`);
    return t(`step.outcomes.${outcome}`);
  }

  return (
    <Stack gap="xs">
      <Heading level={2} preset="strong">
        {t('where.outcome')}
      </Heading>
      <Wrap style={{ columnGap: space.s }}>
        {offered.map((outcome) => (
          <Button
            grow
            key={outcome}
            label={labelOf(outcome)}
            onPress={() => (asks(outcome) ? setAsked(outcome) : note(outcome, concerned(outcome)))}
          />
        ))}
        {lead.journey.exhausted && (
          <Button
            grow
            label={t('where.startOver')}
            onPress={() =>
              savePerson(startOver(lead, today()), {
                say: t('where.startedOver'),
                undo: undoFor([lead]),
                onSaved,
              })
            }
          />
        )}
      </Wrap>
      {asked && (
        <WhichChecks
          title={labelOf(asked)}
          errands={concerned(asked)}
          onChosen={(chosen) => note(asked, chosen)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Stack>
  );
}

type WhichProps = {
  title: string;
  errands: Errand[];
  onChosen: (errands: Errand[]) => unknown;
  onClose: () => void;
};

function WhichChecks({ title, errands, onChosen, onClose }: WhichProps) {
  const words = useWords();
  const { t } = words;
  const { checks } = useGuidance();
  const [left, setLeft] = useState<string[]>([]);
  const chosen = errands.filter((errand) => !left.includes(keyOf(errand)));
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{t('step.whichChecks')}</Text>
      {errands.map((errand) => (
        <Checkbox
          key={keyOf(errand)}
          label={errandLabel(errand, checks, words)}
          checked={chosen.includes(errand)}
          onChange={(on) => setLeft(including(left, keyOf(errand), !on))}
        />
      ))}
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button
        kind="primary"
        label={t('common.save')}
        disabled={chosen.length === 0}
        onPress={() => {
          onClose();
          return onChosen(chosen);
        }}
      />
    </Dialog>
  );
}
