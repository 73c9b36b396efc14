import type { Check } from '../../../shared/content/schemas/check';
import { editAnswers } from '../../../shared/screening';
import { editProfile, together, withEntry, type Profile } from '../../../shared/stored';

/** Whether someone follows a diagnosis. `routine` is only ever what a professional already said. */
export type Followed = Profile['assessed'][string] | 'no';

export type HealthValues = Pick<Profile, 'hadBefore'> & {
  facts: string[];
  none: boolean;
  followed: Record<string, Followed | undefined>;
};

export function healthValues({ health, hadBefore, assessed }: Profile): HealthValues {
  // A diagnosis from before this question existed has not been asked about.
  const said = (id: string): Followed | undefined => assessed[id] ?? (health ? 'no' : undefined);
  return {
    facts: health ?? [],
    hadBefore,
    none: health?.length === 0 && hadBefore.length === 0,
    followed: Object.fromEntries(hadBefore.map((id) => [id, said(id)])),
  };
}

/** `listed` are the diagnoses on the page. One that only a later release knows is kept, unasked. */
export const healthProblems = (values: HealthValues, listed: readonly Check[]) => ({
  none: values.none || values.facts.length + values.hadBefore.length > 0 ? undefined : 'unanswered',
  followed: listed.some(({ id }) => values.hadBefore.includes(id) && !values.followed[id])
    ? 'unanswered'
    : undefined,
});

/** What they say here of a diagnosis is set after the new answers have cleared older verdicts. */
export function saveHealth(
  { facts, hadBefore, followed }: HealthValues,
  initial: HealthValues,
  checks: readonly Check[],
  updatedAt: string,
) {
  const changed = hadBefore.filter((id) => followed[id] !== initial.followed[id]);
  const said = (id: string) => (followed[id] === 'no' ? undefined : followed[id]);
  return together(
    editAnswers({ health: facts, hadBefore }, checks, updatedAt),
    editProfile(
      ({ assessed }) => ({
        assessed: changed.reduce((all, id) => withEntry(all, id, said(id)), assessed),
      }),
      updatedAt,
    ),
  );
}
