import { appointmentOf, personOf } from '../../testing/people';
import { newProfile } from '../profile';
import backupThree from './backup-3.json';
import backupTwo from './backup-2.json';

/** What the samples hold, in the current format. A new format changes this file, and no sample. */

/** A fact that was added since takes its default. */
export const withLaterFacts = (person) => ({
  ...person,
  profile: person.profile && { ...newProfile(person.profile), ...person.profile },
});

export const IN_FORMAT_3 = {
  settings: backupThree.data.settings,
  people: backupThree.data.people.map(withLaterFacts),
};

const { profile, records, settings } = backupTwo.data;

export const IN_FORMAT_2 = {
  settings: { ...settings, lastPerson: null },
  people: [
    personOf(profile, {
      records: records.map((record) => ({ ...record, followed: false })),
      searches: [
        {
          checkId: 'cervix',
          tried: [{ route: 'quebec/cervix/clic-sante', area: '06', phone: null }],
          hasLetter: false,
          waits: [],
          searchedOn: '2027-01-05',
        },
      ],
      appointments: [
        appointmentOf('cervix', '2027-02-01', {
          time: '09:30',
          place: 'CLSC, 2e étage',
          phone: '514 555-0100',
        }),
      ],
      choices: {
        exceptions: ['noRamq'],
        skipped: ['sex'],
        lastTests: { cervix: 'long_ago' },
        declined: { lung: null },
      },
    }),
  ],
};
