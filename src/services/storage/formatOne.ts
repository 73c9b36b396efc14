import * as v from 'valibot';
import { migrate, type Part, type Unreadable } from '../../shared/stored/migrate';
import { FIRST_LINE, type Contents } from './codec';
import { KEYS, OLD_KEYS, type StoredValues } from './keys';

export const hasOldKeys = (values: StoredValues): boolean =>
  Object.values(OLD_KEYS).some((key) => typeof values[key] === 'string');

/** Once the data is in format 2, old keys are only what an interrupted migration left behind. */
export function isFormatOne(values: StoredValues): boolean {
  const data = values[KEYS.data] ?? '';
  return !data.startsWith(FIRST_LINE) && (hasOldKeys(values) || data.startsWith('{"format":1,'));
}

const Json = v.pipe(v.string(), v.parseJson());
const Envelope = v.pipe(Json, v.object({ data: v.unknown() }));

const parsed = (text: string): unknown[] => {
  const { success, output } = v.safeParse(Json, text);
  return success ? [output] : [];
};

/** What can be picked out of a value that is no longer JSON. Quotes inside a note are escaped. */
const SALVAGE: Partial<Record<Part, (raw: string) => unknown>> = {
  records: (raw) =>
    raw
      .split(/(?=\{"id":")/)
      .flatMap((item) =>
        parsed(item.slice(0, item.indexOf('"}', item.lastIndexOf('"createdAt":')) + 2)),
      ),
  progress: (raw) => ({
    noRamq: raw.includes('"noRamq":true'),
    checks: Object.assign(
      {},
      ...(raw.match(/"\w+":\{"tried"[^{}]*\}/g) ?? []).flatMap((entry) => parsed(`{${entry}}`)),
    ),
  }),
};

export function readFormatOne(values: StoredValues): Contents {
  const broken: Unreadable[] = [];
  function open(part: Part, key: string): unknown {
    const raw = values[key];
    if (typeof raw !== 'string') return undefined;
    const envelope = v.safeParse(Envelope, raw);
    if (envelope.success) return envelope.output.data;
    broken.push({ part, raw });
    return SALVAGE[part]?.(raw);
  }
  const { data, unreadable } = migrate(1, {
    profile: open('profile', OLD_KEYS.profile),
    records: open('records', KEYS.data),
    settings: open('settings', OLD_KEYS.settings),
    progress: open('progress', OLD_KEYS.progress),
  });
  const settingsLost = broken.some(({ part }) => part === 'settings');
  const keptBefore = values[OLD_KEYS.keptAside];
  return {
    ...data,
    settings: settingsLost ? { ...data.settings, sendCounts: false } : data.settings,
    aside: [
      ...(keptBefore ? [{ part: 'other' as const, raw: keptBefore, told: true }] : []),
      ...[...broken, ...unreadable].map((item) => ({ ...item, told: false })),
    ],
  };
}
