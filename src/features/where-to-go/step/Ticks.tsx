import { useGuidance } from '../../../services/plan';
import { groupByListing, type Errand, type Step } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { including } from '../../../shared/stored';
import { Checkbox, Disclosure, Heading, space, Stack } from '../../../shared/ui';
import { errandLabel } from '../../../shared/wording/steps';
import { HaveReady, SiteSteps } from './RouteParts';
import { keyOf, tickedOf } from './useStep';

type Props = { step: Step; toggled: string[]; onToggle: (toggled: string[]) => void };

function Tick({ errand, step, toggled, onToggle }: Props & { errand: Errand }) {
  const words = useWords();
  const key = keyOf(errand);
  const optional = step.optional.includes(errand);
  return (
    <Checkbox
      label={errandLabel(errand, useGuidance().checks, words)}
      hint={optional ? words.t('step.optional') : undefined}
      checked={toggled.includes(key) === optional}
      onChange={() => onToggle(including(toggled, key, !toggled.includes(key)))}
    />
  );
}

/** The checks that a call or a visit is for. */
export function Ticks(props: Props) {
  const { t } = useWords();
  const { errands, optional } = props.step;
  return (
    <Stack role="group" aria-label={t('step.ticks')}>
      <Heading level={2} preset="strong">
        {t('step.ticks')}
      </Heading>
      {[...errands, ...optional].map((errand) => (
        <Tick key={keyOf(errand)} errand={errand} {...props} />
      ))}
    </Stack>
  );
}

/** The same for a booking site, where each listing is looked up and booked by itself. */
export function Listings(props: Props) {
  const { t } = useWords();
  const { step, toggled } = props;
  const all = [...step.errands, ...step.optional];
  const ticked = tickedOf(step, toggled);
  return (
    <Stack role="group" aria-label={t('step.ticks')}>
      {groupByListing(all).map((group) => (
        <Stack key={keyOf(group[0])} gap="xs">
          {group.map((errand) => (
            <Tick key={keyOf(errand)} errand={errand} {...props} />
          ))}
          {group.some((errand) => ticked.includes(errand)) && (
            <Stack style={{ paddingHorizontal: space.m, marginVertical: -space.xs }}>
              <Disclosure small first title={t('step.howToBook')}>
                <SiteSteps bare route={group[0].route} />
                <HaveReady errands={group} />
              </Disclosure>
            </Stack>
          )}
        </Stack>
      ))}
    </Stack>
  );
}
