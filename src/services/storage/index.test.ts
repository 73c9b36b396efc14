import AsyncStorage from '@react-native-async-storage/async-storage';
import { personOf, recordOf } from '../../shared/testing/people';
import { storage, useStorageMayBeCleared } from '.';
import { KEYS } from './keys';

const withNotes = (note) => () => {
  const records = Array.from({ length: 2000 }, (_, id) =>
    recordOf('lung', 'ct', '2026', { id: `r${id}`, note: note.repeat(500) }),
  );
  return { people: [personOf({}, { records })] };
};

test('a phone holds 2,000 records with full notes, but nothing that Android could not read back', async () => {
  expect(await storage.save(withNotes('e'))).toBe(true);
  const before = await AsyncStorage.getItem(KEYS.data);
  expect(await storage.save(withNotes('é'))).toBe(false);
  expect(storage.store.getState().failure).toBe('tooLarge');
  expect(await AsyncStorage.getItem(KEYS.data)).toBe(before);
});

test('a phone never warns that its storage may be cleared', async () => {
  await storage.save(() => ({ people: [personOf()] }));
  expect(useStorageMayBeCleared.getState()).toBe(false);
});
