import { NO_DETAILS } from '../stored/schemas';

export const TODAY = '2027-01-06';

/** Unstated answers are no, the guidance is international, and the age was given today. */
export const profileOf = (answers = {}) => ({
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
  ...NO_DETAILS,
  ...answers,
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
  returnOn: null,
  note: null,
  createdAt: '2027-01-06T15:00:00.000Z',
  ...more,
});
