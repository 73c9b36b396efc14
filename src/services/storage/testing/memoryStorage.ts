/** A device whose `room`, in characters, runs out as a browser's does. */
export function memoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  const used = (entries = values) => [...entries].flat().join('').length;
  let turn = Promise.resolve();
  const device = {
    values,
    room: Infinity,
    leaveRoom: (characters) => (device.room = used() + characters),
    getMany: jest.fn(async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    ),
    setItem: jest.fn(async (key, value) => {
      if (used(new Map(values).set(key, value)) > device.room) {
        throw Object.assign(new Error('No room'), { name: 'QuotaExceededError' });
      }
      values.set(key, value);
    }),
    removeMany: jest.fn(async (keys) => keys.forEach((key) => values.delete(key))),
    alone(task) {
      const result = turn.then(task);
      turn = result.catch(() => undefined);
      return result;
    },
  };
  return device;
}
