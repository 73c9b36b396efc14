import * as v from 'valibot';
import { shallow } from 'zustand/shallow';
import { SETTINGS_WHEN_UNREADABLE, type PersonalData } from '../../shared/stored/migrate';
import {
  CheckProgressSchema,
  CheckRecordSchema,
  CountsSchema,
  DraftSchema,
  FORMAT,
  NOTHING_STORED,
  ProfileSchema,
  ProgressSchema,
  SettingsSchema,
  type Counts,
} from '../../shared/stored/schemas';

/** The value is JSON with one `[name, item]` a line, so that damage to a line costs only that item. */
export const FIRST_LINE = `{"format":${FORMAT},"data":[`;
const LAST_LINE = '["end"]]}';

const AsideSchema = v.object({
  part: v.picklist(['profile', 'records', 'settings', 'progress', 'draft', 'other']),
  raw: v.string(),
  /** The person has closed the notice about it. */
  told: v.boolean(),
});
export type Aside = v.InferOutput<typeof AsideSchema>;

export type Contents = PersonalData & { aside: Aside[] };

const KINDS = {
  settings: { part: 'settings', schema: SettingsSchema },
  profile: { part: 'profile', schema: ProfileSchema },
  draft: { part: 'draft', schema: DraftSchema },
  progress: { part: 'progress', schema: v.omit(ProgressSchema, ['checks']) },
  check: { part: 'progress', schema: CheckProgressSchema },
  aside: { part: 'other', schema: AsideSchema },
  record: { part: 'records', schema: CheckRecordSchema },
} as const;
type Kind = keyof typeof KINDS;
type ValueOf<K extends Kind> = v.InferOutput<(typeof KINDS)[K]['schema']>;

/** Only a check has an id, and its name is `check/ID`. A damaged item has no line until it is written. */
type Item = { kind: Kind; id: string; value: object; line: string };

const NAME = new RegExp(`^\\["(${Object.keys(KINDS).join('|')})["/]`);
const kindOf = (line: string) => NAME.exec(line)?.[1] as Kind | undefined;

function parseLine(line: string): Item {
  const kind = kindOf(line);
  try {
    const [name, value] = JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line) as [
      string,
      unknown,
    ];
    if (kind) {
      const id = name.slice(kind.length + 1);
      return { kind, id, value: v.parse(KINDS[kind].schema, value), line };
    }
  } catch {
    // It is kept aside, below.
  }
  const value: Aside = { part: kind ? KINDS[kind].part : 'other', raw: line, told: false };
  return { kind: 'aside', id: '', value, line: '' };
}

const reuse = <T>(before: T, now: T): T => (shallow(before, now) ? before : now);

// `shallow` copies both lists into maps, which shows with hundreds of records.
const reuseList = <T>(before: T[], now: T[]): T[] =>
  before.length === now.length && before.every((item, at) => item === now[at]) ? before : now;

/** Remembers the items last read, so that an unchanged one is the same object, and is checked once. */
export function createCodec() {
  let byLine = new Map<string, Item>();
  const byValue = new WeakMap<object, Item>();
  let last: Contents = { ...NOTHING_STORED, aside: [] };

  function lineOf(kind: Kind, item: object, id = ''): string {
    const known = byValue.get(item);
    if (known?.line && known.kind === kind && known.id === id) return known.line;
    const value = v.parse(KINDS[kind].schema, item);
    const line = `${JSON.stringify([id ? `${kind}/${id}` : kind, value])},`;
    if (!byLine.has(line)) byLine.set(line, { kind, id, value, line });
    return line;
  }

  /** Throws a ValiError for an item that could not be read back. */
  function encode({ settings, profile, draft, progress, aside, records }: Contents): string {
    return [
      FIRST_LINE,
      lineOf('settings', settings),
      ...(profile ? [lineOf('profile', profile)] : []),
      ...(draft ? [lineOf('draft', draft)] : []),
      lineOf('progress', progress),
      ...Object.entries(progress.checks).map(([id, check]) => lineOf('check', check, id)),
      ...aside.map((item) => lineOf('aside', item)),
      ...records.map((record) => lineOf('record', record)),
      LAST_LINE,
    ].join('\n');
  }

  function decode(text: string | null): Contents {
    const lines = text?.split('\n') ?? [];
    const known = byLine;
    byLine = new Map();
    const items: Item[] = [];
    for (const line of lines) {
      if (line === FIRST_LINE || line === LAST_LINE) continue;
      const item = known.get(line) ?? parseLine(line);
      byLine.set(line, item);
      byValue.set(item.value, item);
      items.push(item);
    }

    const of = (kind: Kind) => items.filter((item) => item.kind === kind);
    const all = <K extends Kind>(kind: K) => of(kind).map(({ value }) => value as ValueOf<K>);
    const aside = all('aside');
    const cutBetweenLines = lines.at(-1) !== LAST_LINE && items.at(-1)?.line !== '';
    if (text !== null && cutBetweenLines) aside.push({ part: 'other', raw: '', told: false });
    const checks = Object.fromEntries(of('check').map(({ id, value }) => [id, value]));

    last = {
      settings:
        all('settings')[0] ?? (text === null ? NOTHING_STORED.settings : SETTINGS_WHEN_UNREADABLE),
      profile: all('profile')[0] ?? null,
      draft: all('draft')[0] ?? null,
      progress: reuse(last.progress, {
        ...(all('progress')[0] ?? NOTHING_STORED.progress),
        checks: reuse(last.progress.checks, checks as Record<string, ValueOf<'check'>>),
      }),
      aside: reuseList(last.aside, aside),
      records: reuseList(last.records, all('record')),
    };
    return last;
  }

  return { encode, decode };
}

export const encodeCounts = (counts: Counts): string =>
  JSON.stringify({ format: FORMAT, data: v.parse(CountsSchema, counts) });

const StoredCounts = v.pipe(v.string(), v.parseJson(), v.object({ data: CountsSchema }));

/** Counts that cannot be read are dropped: the person entered none of them. */
export function decodeCounts(raw: string | null): Counts {
  const parsed = v.safeParse(StoredCounts, raw);
  return parsed.success ? parsed.output.data : NOTHING_STORED.counts;
}
