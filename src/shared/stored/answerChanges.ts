import type { CheckId } from '../content/ids';
import { edited, type Edit, type PersonChange } from './changes';
import { outdatedBy, type Profile } from './profile';
import type { Choices } from './schemas';

/** An answer that the edit makes stale is asked again, even if it was once skipped. */
export const editProfile =
  (edit: Edit<Profile>, updatedAt: string): PersonChange =>
  ({ profile: before, choices }) => {
    const profile = { ...edited(before, edit), updatedAt };
    const stale: string[] = outdatedBy(before, profile);
    if (stale.length === 0) return { profile };
    return {
      profile: { ...profile, ...Object.fromEntries(stale.map((detail) => [detail, null])) },
      choices: { ...choices, skipped: choices.skipped.filter((key) => !stale.includes(key)) },
    };
  };

export const editChoices =
  (edit: Edit<Choices>): PersonChange =>
  ({ choices }) => ({ choices: edited(choices, edit) });

/** The map with a key's value replaced, or without the key. */
export function withEntry<T>(map: Record<string, T>, key: string, value: NoInfer<T> | undefined) {
  const { [key]: _, ...others } = map;
  return value === undefined ? others : { ...others, [key]: value };
}

/** Undefined puts the check back on their list. */
export const setDeclined = (checkId: CheckId, on: Choices['declined'][string] | undefined) =>
  editChoices(({ declined }) => ({ declined: withEntry(declined, checkId, on) }));

export const setLastTest = (checkId: CheckId, answer: Choices['lastTests'][string]) =>
  editChoices(({ lastTests }) => ({ lastTests: withEntry(lastTests, checkId, answer) }));
