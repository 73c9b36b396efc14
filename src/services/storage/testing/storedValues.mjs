// Written apart from the app's codec, and with no imports, so that Jest, Playwright and Node load it.

export const DATA_KEY = 'checkup-guide/records';
export const COUNTS_KEY = 'checkup-guide/counts';

const SETTINGS = {
  language: null,
  callLanguage: null,
  sendCounts: true,
  locationRefused: false,
  keepAdviceClosed: false,
};
const PROGRESS = { exceptions: [], skipped: [], newGuidance: null };
const CHECK = {
  tried: [],
  hasLetter: false,
  searchedOn: null,
  booking: null,
  lastTest: null,
  folded: false,
};

/** Stored keys and values. Any part may be left out, as may any field of settings or progress. */
export function toStored({ counts, ...personal } = {}) {
  const { profile, records = [], settings, draft } = personal;
  const { checks = {}, ...progress } = personal.progress ?? {};
  const lines = [
    ['settings', { ...SETTINGS, ...settings }],
    ...(profile ? [['profile', profile]] : []),
    ...(draft ? [['draft', draft]] : []),
    ['progress', { ...PROGRESS, ...progress }],
    ...Object.entries(checks).map(([id, check]) => [`check/${id}`, { ...CHECK, ...check }]),
    ...records.map((record) => ['record', record]),
    ['end'],
  ].map((item) => JSON.stringify(item));
  return {
    ...(Object.keys(personal).length > 0 && {
      [DATA_KEY]: `{"format":2,"data":[\n${lines.join(',\n')}]}`,
    }),
    ...(counts && { [COUNTS_KEY]: JSON.stringify({ format: 2, data: counts }) }),
  };
}

/** The data that sound stored values hold, such as those of `{ ...localStorage }`. */
export function fromStored(values) {
  const items = values[DATA_KEY] ? JSON.parse(values[DATA_KEY]).data : [];
  const all = (kind) => items.filter(([name]) => name === kind).map(([, value]) => value);
  const checks = items
    .filter(([name]) => name.startsWith('check/'))
    .map(([name, check]) => [name.slice('check/'.length), check]);
  return {
    profile: all('profile')[0] ?? null,
    records: all('record'),
    settings: all('settings')[0] ?? SETTINGS,
    progress: { ...(all('progress')[0] ?? PROGRESS), checks: Object.fromEntries(checks) },
    draft: all('draft')[0] ?? null,
    counts: values[COUNTS_KEY]
      ? JSON.parse(values[COUNTS_KEY]).data
      : { pending: [], lastTriedOn: null },
  };
}

/** Puts keys and values in a Playwright page's storage, before its first launch only. */
export const seedValues = (page, values) =>
  page.addInitScript((entries) => {
    if (sessionStorage.seededValues) return;
    sessionStorage.seededValues = true;
    Object.assign(localStorage, entries);
  }, values);

export const valuesIn = (page) => page.evaluate(() => ({ ...localStorage }));

export const dataIn = async (page) => fromStored(await valuesIn(page));
