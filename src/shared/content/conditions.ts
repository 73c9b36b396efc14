type Value = string | number | boolean | null;

/**
 * A condition, as content writes it. Every key must hold:
 * - `fact: value`, or `fact: [values]` for any of them. A fact that is a list needs one in common.
 * - `minFact: number` and `maxFact: number`, which include that number.
 * - `not: { … }`.
 */
export type When = { [key: string]: Value | Value[] | When };

/** A fact that is undefined is not known. */
export type Facts = Record<string, Value | readonly Value[] | undefined>;

/** Undefined when the facts do not settle it. */
export type Truth = boolean | undefined;

const BOUND = /^(min|max)[A-Z]/;

/** The fact that a key of a condition is about. */
export const factNamed = (key: string): string =>
  BOUND.test(key) ? key.charAt(3).toLowerCase() + key.slice(4) : key;

function holds(key: string, wanted: When[string], facts: Facts): Truth {
  if (key === 'not') {
    const truth = truthOf(wanted as When, facts);
    return truth === undefined ? undefined : !truth;
  }
  const name = typeof wanted === 'number' ? factNamed(key) : key;
  const fact = facts[name];
  if (fact === undefined) return undefined;
  if (name !== key) {
    return key.startsWith('min') ? Number(fact) >= Number(wanted) : Number(fact) <= Number(wanted);
  }
  const isWanted = (value: unknown) =>
    Array.isArray(wanted) ? wanted.includes(value as Value) : wanted === value;
  return Array.isArray(fact) ? fact.some(isWanted) : isWanted(fact);
}

/** False if any key is false; otherwise unknown if any is unknown. */
export function truthOf(when: When | undefined, facts: Facts): Truth {
  let truth: Truth = true;
  for (const key in when) {
    const part = holds(key, when[key] as When[string], facts);
    if (part === false) return false;
    if (part === undefined) truth = undefined;
  }
  return truth;
}

/** The entries whose conditions are known to hold. */
export const allThatFit = <T extends { when?: When }>(entries: readonly T[], facts: Facts): T[] =>
  entries.filter(({ when }) => truthOf(when, facts));

export const firstThatFits = <T extends { when?: When }>(entries: readonly T[], facts: Facts) =>
  entries.find(({ when }) => truthOf(when, facts));

/** The entries that fit, but only the first of those that are `about` the same thing. */
export const firstAboutEach = <T extends { when?: When; about?: string }>(
  entries: readonly T[],
  facts: Facts,
): T[] =>
  allThatFit(entries, facts).filter(
    ({ about }, index, all) => !about || all.findIndex((it) => it.about === about) === index,
  );
