import type { Person } from '../../shared/stored';

export const MAX_NAME_LENGTH = 40;

/** On one line, and with none of the marks that could turn the text around it. */
export const typedName = (typed: string): string =>
  typed
    .normalize('NFC')
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Only one person can go without a name: whoever holds the device. */
export function nameProblem(
  typed: string,
  others: readonly Pick<Person, 'name'>[],
  isNew: boolean,
) {
  const name = typedName(typed);
  if (!name) return isNew || others.some((other) => other.name === null) ? 'missing' : undefined;
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  return others.some((other) => other.name?.toLowerCase() === name.toLowerCase())
    ? 'taken'
    : undefined;
}
