import { profileOf } from '../testing/people';
import { FORMAT } from './formats';
import { migrate } from './migrate';
import {
  AppointmentSchema,
  CheckRecordSchema,
  ChoicesSchema,
  SearchSchema,
  SettingsSchema,
} from './schemas';
import backupTwo from './testing/backup-2.json';

const settings = { language: null, sendCounts: true, locationRefused: false };
const profile = (region) => ({ ...profileOf(), region, healthRegion: null });
const check = (more) => ({ tried: [], bookedOn: null, hasLetter: false, exclusion: null, ...more });

describe('from format 1', () => {
  test('exclusions and a missing RAMQ card move to where they are kept now', () => {
    const checks = {
      breast: check({ exclusion: 'unregistered' }),
      cervix: check({ exclusion: 'unregistered', hasLetter: true }),
      colorectal: check({ exclusion: 'history' }),
    };
    const progress = { noRamq: true, checks };
    expect(migrate(1, { profile: profile('quebec'), settings, progress })).toMatchObject({
      quarantined: [],
      settings: { sendCounts: true },
      people: [
        {
          profile: { hadBefore: ['colorectal'] },
          choices: { exceptions: ['noRamq', 'unregistered'], newGuidance: null },
          searches: [{ checkId: 'cervix', hasLetter: true, searchedOn: '2027-01-06' }],
        },
      ],
    });
  });

  test('someone stored as international is marked to be offered their own guidance', () => {
    const [person] = migrate(1, {
      profile: profile('international'),
      progress: { noRamq: false, checks: { breast: check({ tried: ['any/clinic'] }) } },
    }).people;
    expect(person.profile).toEqual(profileOf());
    expect(person).toMatchObject({
      choices: { newGuidance: 'unchecked' },
      searches: [{ checkId: 'breast', tried: [{ route: 'international/any/clinic' }] }],
    });
  });

  test('a past cancer is quarantined when the profile that would hold it is unreadable', () => {
    const { quarantined } = migrate(1, {
      profile: { age: 'old' },
      progress: { noRamq: false, checks: { lung: check({ exclusion: 'history' }) } },
    });
    expect(quarantined).toEqual([
      { part: 'profile', raw: '{"age":"old"}', told: false },
      { part: 'progress', raw: expect.stringMatching(/"lung".*"history"/), told: false },
    ]);
  });
});

describe('from format 2', () => {
  const { data } = backupTwo;

  test('ids that this release does not know are kept', () => {
    const answers = { jurisdiction: 'moon', relativesHad: ['pancreatic'], hadBefore: ['skin'] };
    const checks = { 'skin/mole': { ...data.progress.checks.cervix, folded: true } };
    const { people, quarantined } = migrate(2, {
      profile: { ...data.profile, ...answers, area: 'far side' },
      records: [{ ...data.records[0], checkId: 'skin', test: 'photo' }],
      progress: { ...data.progress, exceptions: ['noAir'], checks },
    });
    expect(quarantined).toEqual([]);
    expect(people).toMatchObject([
      {
        profile: { ...answers, area: 'far side' },
        records: [{ checkId: 'skin', test: 'photo' }],
        searches: [{ checkId: 'skin/mole' }],
        appointments: [{ checks: [{ checkId: 'skin/mole' }] }],
        choices: { exceptions: ['noAir'], declined: { 'skin/mole': null } },
      },
    ]);
  });

  test('settings alone make no person', () => {
    const { settings, people } = migrate(2, { settings: { ...data.settings, sendCounts: false } });
    expect([settings.sendCounts, people]).toEqual([false, []]);
  });
});

test("the current format's sample gives a value to every field", () => {
  const { settings, people } = require(`./testing/backup-${FORMAT}.json`).data;
  const all = (field) => people.flatMap((person) => person[field]);
  const unused = (schema, items) =>
    Object.entries(schema.entries).flatMap(([field, inner]) => {
      const values = items.flatMap((item) => item[field] ?? []).filter(Boolean);
      if (values.length === 0) return field;
      const nested = [inner, inner.item, inner.wrapped].find((it) => it?.entries);
      return nested ? unused(nested, values) : [];
    });
  expect([
    ...unused(SettingsSchema, [settings]),
    ...unused(CheckRecordSchema, all('records')),
    ...unused(SearchSchema, all('searches')),
    ...unused(AppointmentSchema, all('appointments')),
    ...unused(ChoicesSchema, all('choices')),
  ]).toEqual([]);
});
