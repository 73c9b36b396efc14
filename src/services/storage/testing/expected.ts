import { IN_FORMAT_2, IN_FORMAT_3 } from '../../../shared/stored/testing/expected';
import { appointmentOf, personOf } from '../../../shared/testing/people';
import { DEFAULT_SETTINGS } from '../../../shared/stored';
import { KEYS, OLD_KEYS } from '../keys';
import formatOne from './format-1.json';
import formatTwo from './format-2.json';
import formatThree from './format-3.json';

/** What the stored samples hold, in the current format. */

const part = (values, key) => JSON.parse(values[key]).data;

const { region, healthRegion, ...answers } = part(formatOne, OLD_KEYS.profile);

export const STORED_IN_FORMAT_1 = {
  settings: { ...DEFAULT_SETTINGS, language: 'fr', locationRefused: true },
  people: [
    personOf(
      { ...answers, jurisdiction: 'quebec', area: '13' },
      {
        records: part(formatOne, KEYS.data).map(({ needsFollowUp, ...record }, index) => ({
          ...record,
          result: ['unknown', 'abnormal'][index],
          backToRoutine: false,
          followed: false,
          returnOn: null,
        })),
        searches: [
          {
            checkId: 'cervix',
            tried: [{ route: 'quebec/cervix/clic-sante', area: '13', phone: null }],
            hasLetter: false,
            waits: [],
            searchedOn: '2027-01-06',
          },
        ],
        appointments: [appointmentOf('cervix', '2027-02-01')],
      },
    ),
  ],
  counts: part(formatOne, KEYS.counts),
};

export const STORED_IN_FORMAT_2 = {
  ...IN_FORMAT_2,
  people: [{ ...IN_FORMAT_2.people[0], draft: { age: '58', everSmoked: true, area: null } }],
  counts: part(formatTwo, KEYS.counts),
};

export const STORED_IN_FORMAT_3 = { ...IN_FORMAT_3, counts: part(formatThree, KEYS.counts) };
