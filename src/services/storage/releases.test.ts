import { readdirSync, readFileSync } from 'node:fs';
import { setSettings } from '../../shared/stored';
import { readBackup } from '../../shared/stored/backup';
import { restore } from '../../shared/stored/restore';
import { isCurrent } from './codec';
import { KEYS } from './keys';
import { memoryBrowser } from './testing/memoryBrowser';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';
import { RELEASES } from './testing/releases';

const FOLDER = `${__dirname}/testing/releases`;
const FULL = 'QuotaExceededError';

/** Each has `launch()`, the old copy's keys in `local`, and `beforeWrite`, which can refuse one. */
const DEVICES = {
  phone(values) {
    const device = memoryStorage(values);
    const phone = { local: device.values, beforeWrite: jest.fn(), launch: () => opened(device) };
    device.setItem.mockImplementation(async (key, value) => {
      phone.beforeWrite('database');
      device.values.set(key, value);
    });
    device.removeMany.mockImplementation(async (keys) => {
      for (const key of keys) {
        phone.beforeWrite('removal');
        device.values.delete(key);
      }
    });
    return phone;
  },
  browser: memoryBrowser,
};

const held = ({ state }) => {
  const { phase, settings, people, quarantined } = state();
  return { phase, quarantined, settings, people };
};

describe.each(RELEASES)('what %s stored', (_, values, entered) => {
  const whole = { phase: 'ready', quarantined: [], ...entered };

  describe.each(Object.entries(DEVICES))('on a %s', (_, deviceWith) => {
    test('opens whole, with its unsent counts, and again once it is migrated', async () => {
      const device = deviceWith(values);
      expect(held(await device.launch())).toEqual(whole);
      expect(isCurrent(Object.fromEntries(device.local))).toBe(true);
      const app = await device.launch();
      expect(held(app)).toEqual(whole);
      expect(app.state().counts).toMatchObject(JSON.parse(values[KEYS.counts] ?? '{}').data ?? {});
    });

    test('opens whole after a migration that stopped at any write', async () => {
      const uninterrupted = deviceWith(values);
      uninterrupted.beforeWrite = jest.fn();
      await uninterrupted.launch();
      const writes = uninterrupted.beforeWrite.mock.calls.length;
      expect(writes).toBeGreaterThan(1);

      for (let allowed = 0; allowed < writes; allowed++) {
        const device = deviceWith(values);
        let left = allowed;
        device.beforeWrite = () => {
          if (left-- <= 0) throw new Error('killed');
        };
        await device.launch();
        device.beforeWrite = jest.fn();
        const launches = [held(await device.launch()), held(await device.launch())];
        expect([allowed, launches]).toEqual([allowed, [whole, whole]]);
        expect(isCurrent(Object.fromEntries(device.local))).toBe(true);
      }
    });

    test('opens whole with no room, is left as it was, and is migrated once there is', async () => {
      const device = deviceWith(values);
      device.beforeWrite = (where) => {
        if (where === 'database') throw new DOMException('', FULL);
      };
      const app = await device.launch();
      const change = setSettings({ callLanguage: 'en' });
      expect([await app.save(change), app.state().failure]).toEqual([false, 'full']);
      expect([held(app), Object.fromEntries(device.local)]).toEqual([whole, values]);

      device.beforeWrite = jest.fn();
      expect(await app.save(change)).toBe(true);
      const settings = { ...whole.settings, callLanguage: 'en' };
      expect(held(await device.launch())).toEqual({ ...whole, settings });
    });
  });
});

const backups = readdirSync(FOLDER).filter((file) => file.startsWith('backup-'));

test.each(backups)('%s restores whole', async (file) => {
  const [, , entered] = RELEASES.find(([name]) => file === `backup-${name}.json`);
  const device = memoryStorage();
  await (await opened(device)).save(restore(readBackup(readFileSync(`${FOLDER}/${file}`, 'utf8'))));
  expect(held(await opened(device))).toEqual({ phase: 'ready', quarantined: [], ...entered });
});
