export function memoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  return {
    values,
    getMany: jest.fn(async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: jest.fn(async (keys) => keys.forEach((key) => values.delete(key))),
  };
}
