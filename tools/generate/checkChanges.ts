import type { Check, CheckChanges } from '../../src/shared/content/schemas/check';
import type { Line } from '../../src/shared/content/schemas/common';

const isLine = (value: unknown): value is Line =>
  typeof value === 'object' && value !== null && 'text' in value;

/** The ids of the lines under a value, however deep they stand. */
export function lineIdsIn(value: unknown): string[] {
  if (isLine(value)) return value.id ? [value.id] : [];
  return typeof value === 'object' && value ? Object.values(value).flatMap(lineIdsIn) : [];
}

function withLines(value: unknown, lines: CheckChanges['lines']): unknown {
  if (Array.isArray(value)) {
    return value.flatMap((item) => {
      if (!isLine(item)) return [withLines(item, lines)];
      const { before = [], instead = [item], after = [] } = lines[item.id ?? ''] ?? {};
      return [...before, ...instead, ...after];
    });
  }
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, it]) => [key, withLines(it, lines)]));
}

/** The fields of a check that a jurisdiction changes, each whole, so that the app merges no lists. */
export function changedFields(check: Check, { lines, ...replaced }: CheckChanges): Partial<Check> {
  const edited = Object.entries({ ...check, ...replaced })
    .filter(([, value]) => lineIdsIn(value).some((id) => id in lines))
    .map(([field, value]) => [field, withLines(value, lines)]);
  return { ...replaced, ...Object.fromEntries(edited) };
}

export function faultsOfChanges(check: Check, { lines, ...replaced }: CheckChanges): string[] {
  const known = lineIdsIn({ ...check, ...replaced });
  const testIds = ({ tests = check.tests }: Partial<Check>) => tests.map(({ id }) => id).join(', ');
  return [
    ...Object.keys(lines)
      .filter((id) => !known.includes(id))
      .map((id) => `there is no line "${id}"`),
    // Records are stored by these ids, and follow a person from one jurisdiction to another.
    ...(testIds(replaced) === testIds(check) ? [] : [`the tests must be ${testIds(check)}`]),
  ];
}
