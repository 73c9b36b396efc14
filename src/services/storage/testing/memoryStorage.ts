import { keyValueDevice } from '../keyValueDevice';

/** A phone's device over a store whose `room`, in characters, can run out. */
export function memoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  const used = (entries = values) => [...entries].flat().join('').length;
  const device = {
    values,
    room: Infinity,
    leaveRoom: (characters) => (device.room = used() + characters),
    getMany: jest.fn(async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    ),
    setItem: jest.fn(async (key, value) => {
      if (used(new Map(values).set(key, value)) > device.room) {
        throw new Error('database or disk is full');
      }
      values.set(key, value);
    }),
    removeMany: jest.fn(async (keys) => keys.forEach((key) => values.delete(key))),
  };
  return Object.assign(device, keyValueDevice(device));
}
