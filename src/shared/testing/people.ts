import { newPerson, newProfile, NO_CHOICES } from '../stored';

export const TODAY = '2027-01-06';

/** Unstated answers are no, the guidance is international, and the age was given today. */
export const profileOf = (answers = {}) =>
  newProfile({
    age: 52,
    ageAnsweredOn: TODAY,
    hasBreasts: 'no',
    hasCervix: 'no',
    hasProstate: 'no',
    everSmoked: false,
    familyCancer: 'no',
    hasFamilyDoctor: false,
    countryCode: 'CA',
    jurisdiction: 'international',
    area: null,
    updatedAt: '2027-01-06T15:00:00.000Z',
    ...answers,
  });

/** Someone with these answers. Of their choices, only those that are given differ from none. */
export const personOf = (answers = {}, { choices, ...more } = {}) => ({
  ...newPerson('first'),
  profile: profileOf(answers),
  choices: { ...NO_CHOICES, ...choices },
  ...more,
});

export const appointmentOf = (checkId, day, more = {}) => ({
  id: `${checkId}/${day}`,
  checks: [{ checkId, goal: 'test' }],
  day,
  time: null,
  place: null,
  phone: null,
  extension: null,
  ...more,
});

export const EVERYTHING = {
  hasBreasts: 'yes',
  hasCervix: 'yes',
  hasProstate: 'yes',
  everSmoked: true,
};

export const recordOf = (checkId, test, doneOn, more = {}) => ({
  id: `${checkId}-${test}-${doneOn}`,
  checkId,
  test,
  doneOn,
  result: 'normal',
  backToRoutine: false,
  followed: false,
  returnOn: null,
  note: null,
  createdAt: '2027-01-06T15:00:00.000Z',
  ...more,
});
