/** For references that the generator guarantees: a miss is a broken bundle, not a user's error. */
export function required<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`The bundled content has no ${what}`);
  return value;
}

export const byId = <T extends { id: string }>(items: readonly T[], id: string): T =>
  required(
    items.find((item) => item.id === id),
    id,
  );
