import { DEFAULT_SETTINGS, newPerson } from '../../../../shared/stored';
import { appointmentOf, personOf, recordOf, TODAY } from '../../../../shared/testing/people';

/**
 * The files here are what builds of 0.1.0 (94e97e0) and 0.2.0 (fd83785) stored, and saved as
 * backups, when a script used their screens in Chromium. Below is what it entered, in the current
 * format.
 */

const NOTE = 'Côté gauche, « à revoir »\n"dense" <b>R&D</b> 😊';
const WOMAN = { hasBreasts: 'yes', hasCervix: 'yes', jurisdiction: 'quebec' };
const MAN = { hasProstate: 'yes', hasFamilyDoctor: true };

const record = (checkId, test, doneOn, more) =>
  recordOf(checkId, test, doneOn, { id: expect.stringMatching(/^[\da-f-]{36}$/), ...more });

const search = (checkId, area, routes, hasLetter = false) => ({
  checkId,
  tried: routes.map((route) => ({ route, area, phone: null })),
  hasLetter,
  waits: [],
  searchedOn: TODAY,
});

const IN_MONTREAL = [
  search('breast', '06', ['quebec/breast-letter/mammography-centre'], true),
  search('cervix', '06', ['quebec/cervix/clic-sante', 'quebec/cervix/clsc']),
];

const WITH_EXCEPTIONS = personOf(
  { ...WOMAN, age: 55, familyCancer: 'yes' },
  { choices: { exceptions: ['noRamq', 'unregistered'] } },
);

const entered = (person, settings = {}) => ({
  settings: { ...DEFAULT_SETTINGS, ...settings },
  people: [person],
});

const ENTERED = {
  '0.1.0': entered(
    personOf(
      {
        ...WOMAN,
        age: 60,
        area: '06',
        hasProstate: 'unspecified',
        everSmoked: true,
        familyCancer: 'unsure',
        hadBefore: ['lung'],
      },
      {
        records: [
          record('breast', 'mammogram', '2024-03-14', { result: 'unknown', note: NOTE }),
          record('colorectal', 'fit', '2026-11-02', { result: 'abnormal' }),
          record('colorectal', 'unsure', '2019-06-20', { result: 'unknown' }),
        ],
        searches: IN_MONTREAL,
        appointments: [appointmentOf('breast', '2027-02-10')],
      },
    ),
    { language: 'fr', sendCounts: false },
  ),
  '0.1.0-exceptions': entered(WITH_EXCEPTIONS, { locationRefused: true }),
  '0.1.0-abroad': entered(
    personOf(
      { ...MAN, age: 62, countryCode: 'IE' },
      {
        searches: [search('colorectal', null, ['international/elsewhere-screening/own-clinic'])],
        appointments: [appointmentOf('colorectal', '2027-03-01')],
        choices: { newGuidance: 'unchecked' },
      },
    ),
  ),
  '0.2.0': entered(
    personOf(
      {
        ...WOMAN,
        age: 64,
        area: '06',
        everSmoked: true,
        familyCancer: 'yes',
        relativesHad: ['ovarian', 'lung'],
        smoking: { years: 30, perDay: 10, quitYear: 2019, answeredOn: TODAY },
        bornIn: '1962-09',
        hadBefore: ['lung'],
      },
      {
        records: [
          record('colorectal', 'fit', '2024-05', {
            result: 'abnormal',
            backToRoutine: true,
            note: NOTE,
          }),
          record('colorectal', 'colonoscopy', '2024-08-17', { returnOn: '2029' }),
        ],
        searches: IN_MONTREAL,
        appointments: [
          appointmentOf('breast', '2027-02-10', {
            time: '14:30',
            place: 'Hôpital Notre-Dame, 2e étage',
            phone: '514 555-0100 poste 2345',
          }),
        ],
        choices: {
          skipped: ['lastTest/cervix', 'lastTest/blood_pressure'],
          lastTests: { breast: 'long_ago', colorectal: 'never' },
          declined: { diabetes: null },
        },
      },
    ),
    { callLanguage: 'fr', sendCounts: false, keepAdviceClosed: true },
  ),
  '0.2.0-from-0.1.0': entered(WITH_EXCEPTIONS, { language: 'fr', locationRefused: true }),
  '0.2.0-abroad': entered(
    personOf(
      {
        ...MAN,
        age: 66,
        countryCode: 'US',
        jurisdiction: 'us',
        everSmoked: true,
        smoking: { years: 40, perDay: 20, quitYear: null, answeredOn: TODAY },
        sex: 'male',
        overweight: 'yes',
      },
      {
        choices: {
          lastTests: Object.fromEntries(
            ['colorectal', 'lung', 'blood_pressure', 'diabetes', 'aneurysm'].map((checkId) => [
              checkId,
              'unknown',
            ]),
          ),
        },
      },
    ),
  ),
  '0.2.0-unfinished': entered({
    ...newPerson('first'),
    draft: {
      ...{ place: 'quebec', countryCode: 'CA', part: null, area: '13' },
      ...{ age: '47', hasBreasts: 'yes', hasCervix: 'no' },
    },
  }),
};

/** Each as its name, its stored keys and values, and what they hold. */
export const RELEASES = Object.entries(ENTERED).map(([name, data]) => [
  name,
  jest.requireActual(`./${name}.json`),
  data,
]);
