import defaults from '../../../shared/stored/defaults.json' with { type: 'json' };

// Written apart from the app's codec, and with no TypeScript, so that Jest, Playwright and Node load it.

export const DATA_KEY = 'checkup-guide/records';
export const COUNTS_KEY = 'checkup-guide/counts';

const { settings: SETTINGS, choices: CHOICES } = defaults;
const SEARCH = { tried: [], hasLetter: false, waits: [], searchedOn: null };
const NOBODY = {
  name: null,
  profile: null,
  draft: null,
  records: [],
  searches: [],
  appointments: [],
};

function linesOf(given) {
  const { id = 'first', ...person } = { ...NOBODY, ...given };
  return [
    ...['name', 'profile', 'draft'].map((field) => [id, field, person[field]]),
    ...person.records.map((record) => [id, 'records[]', record]),
    ...person.searches.map(({ checkId, ...rest }) => [
      id,
      'searches[]',
      { checkId, ...SEARCH, ...rest },
    ]),
    ...person.appointments.map((appointment) => [id, 'appointments[]', appointment]),
    [id, 'choices', { ...CHOICES, ...person.choices }],
  ];
}

/**
 * Stored keys and values, for `people` or for one person's own fields. Any part may be left out, as
 * may any field of the settings, the choices or a search.
 */
export function toStored({ counts, settings, people, ...person } = {}) {
  const everyone = people ?? (Object.keys(person).length > 0 ? [person] : []);
  const lines = [['settings', { ...SETTINGS, ...settings }], ...everyone.flatMap(linesOf), ['end']];
  return {
    ...((settings || everyone.length > 0) && {
      [DATA_KEY]: `{"format":3,"data":[\n${lines.map((line) => JSON.stringify(line)).join(',\n')}]}`,
    }),
    ...(counts && { [COUNTS_KEY]: JSON.stringify({ format: 3, data: counts }) }),
  };
}

/** The data that sound stored values hold, with the first person's fields at the top as well. */
export function fromStored(values) {
  const lines = values[DATA_KEY] ? JSON.parse(values[DATA_KEY]).data : [];
  const people = new Map();
  for (const [id, field, item] of lines.filter(({ length }) => length === 3)) {
    const person = people.get(id) ?? { id, ...JSON.parse(JSON.stringify(NOBODY)) };
    people.set(id, person);
    if (field.endsWith('[]')) person[field.slice(0, -2)].push(item);
    else person[field] = item;
  }
  return {
    ...([...people.values()][0] ?? { ...NOBODY, choices: CHOICES }),
    people: [...people.values()],
    settings: lines.find(([name]) => name === 'settings')?.[1] ?? SETTINGS,
    counts: values[COUNTS_KEY]
      ? JSON.parse(values[COUNTS_KEY]).data
      : { pending: [], lastTriedOn: null },
  };
}

/** Puts keys and values in a Playwright page's database, as it is made. */
export const seedValues = (page, values) =>
  page.addInitScript((entries) => {
    if (location.protocol !== 'http:') return;
    const opening = indexedDB.open('checkup-guide', 1);
    opening.onsuccess = () => opening.result.close();
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore('values');
      for (const [key, value] of Object.entries(entries)) store.put(value, key);
    };
  }, values);

/** Puts what an earlier release stored in localStorage, before the first launch only. */
export const seedOldCopy = (page, values) =>
  page.addInitScript((entries) => {
    if (sessionStorage.seededValues) return;
    sessionStorage.seededValues = true;
    Object.assign(localStorage, entries);
  }, values);

/** What the page's database holds. The read waits behind any save that has begun. */
export const valuesIn = (page) =>
  page.evaluate(
    (keys) =>
      new Promise((done, failed) => {
        const opening = indexedDB.open('checkup-guide', 1);
        opening.onerror = () => failed(opening.error);
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('values');
          const reads = keys.map((key) => [key, transaction.objectStore('values').get(key)]);
          transaction.oncomplete = () => {
            opening.result.close();
            const found = reads.filter(([, { result }]) => result !== undefined);
            done(Object.fromEntries(found.map(([key, { result }]) => [key, result])));
          };
        };
      }),
    [DATA_KEY, COUNTS_KEY],
  );

export const dataIn = async (page) => fromStored(await valuesIn(page));
