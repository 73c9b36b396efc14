import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readBackup } from '../../../shared/stored/backup';
import { KEYS } from '../keys';
import { keyValueDevice } from '../keyValueDevice';
import { opened } from './opened';

// A script: prints, as JSON, what each sample holds once this source has migrated it.

const FOLDERS = ['.', 'releases', '../../../shared/stored/testing'];

async function open(text) {
  const values = JSON.parse(text);
  if (values.kind) return readBackup(text).data;
  const device = keyValueDevice({
    getMany: async () => ({ ...values }),
    setItem: async (key, value) => void (values[key] = value),
    removeMany: async (keys) => keys.forEach((key) => (values[key] = null)),
  });
  await opened(device);
  return { ...(await opened(device)).state(), storedAs: JSON.parse(values[KEYS.data]).format };
}

const samples = FOLDERS.map((folder) => path.join(__dirname, folder)).flatMap((folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map(async (name) => [name, await open(readFileSync(path.join(folder, name), 'utf8'))]),
);
void Promise.all(samples).then((all) => console.log(JSON.stringify(Object.fromEntries(all))));
