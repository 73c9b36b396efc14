import type { PersonChange } from '../stored';
import type { Listing } from './guidance';
import { required } from './lookup';

/** The guidance that serves any country. */
export const fallbackOf = (all: readonly Listing[]): Listing =>
  required(
    all.find(({ offered }) => offered?.as === 'fallback'),
    'fallback jurisdiction',
  );

/** A country's own guidance: none, one, or one for each of its parts. */
export const inCountry = (all: readonly Listing[], code: string | null | undefined): Listing[] =>
  code ? all.filter(({ country }) => country === code) : [];

/**
 * For someone stored before their country had its own guidance. Where it has one they are moved,
 * and told. Where it has several, nothing is guessed: they stay, and are asked which part.
 */
export const offerOwnGuidance =
  (all: readonly Listing[]): PersonChange =>
  ({ profile, choices }) => {
    const [own, another] = inCountry(all, profile.countryCode);
    if (choices.newGuidance !== 'unchecked' || another) return {};
    return {
      ...(own && { profile: { ...profile, jurisdiction: own.id } }),
      choices: { ...choices, newGuidance: own ? 'moved' : null },
    };
  };
