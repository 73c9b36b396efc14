import * as v from 'valibot';
import { FORMAT_1_SETTINGS } from '../../../shared/stored/formats/format1';
import { KEYS, OLD_KEYS, type StoredValues } from '../keys';
import type { Damage, Opened } from './lines';

const Json = v.pipe(v.string(), v.parseJson());
const Envelope = v.pipe(Json, v.object({ data: v.unknown() }));

const parsed = (text: string): unknown[] => {
  const { success, output } = v.safeParse(Json, text);
  return success ? [output] : [];
};

/** What can be picked out of a value that is no longer JSON. Quotes inside a note are escaped. */
const SALVAGE: Partial<Record<Damage['part'], (raw: string) => unknown>> = {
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

/** Format 1 has a key for each part. */
export function openFormat1(values: StoredValues): Opened {
  const damaged: Damage[] = [];
  function open(part: Damage['part'], key: string, ifNeverWritten?: unknown): unknown {
    const raw = values[key];
    if (typeof raw !== 'string') return ifNeverWritten;
    const envelope = v.safeParse(Envelope, raw);
    if (envelope.success) return envelope.output.data;
    damaged.push({ part, raw });
    return SALVAGE[part]?.(raw);
  }
  const document = {
    profile: open('profile', OLD_KEYS.profile),
    records: open('records', KEYS.data),
    settings: open('settings', OLD_KEYS.settings, FORMAT_1_SETTINGS),
    progress: open('progress', OLD_KEYS.progress),
    keptAside: values[OLD_KEYS.keptAside],
  };
  return { document, damaged };
}
