import { profileOf } from '../testing/people';
import { migrate } from './migrate';

const answers = Object.fromEntries(
  Object.entries(profileOf()).filter(
    ([key]) => !(key in { ...NO_DETAILS, jurisdiction: 0, area: 0 }),
  ),
);
const profile = (region) => ({ ...answers, region, healthRegion: null });
const check = (more) => ({ tried: [], bookedOn: null, hasLetter: false, exclusion: null, ...more });

test('exclusions and a missing RAMQ card move to where format 2 keeps them', () => {
  const checks = {
    breast: check({ exclusion: 'unregistered' }),
    cervix: check({ exclusion: 'unregistered', hasLetter: true }),
    colorectal: check({ exclusion: 'history' }),
  };
  const { data, unreadable } = migrate(1, {
    profile: profile('quebec'),
    progress: { noRamq: true, checks },
  });
  expect(unreadable).toEqual([]);
  expect(data).toMatchObject({
    profile: { hadBefore: ['colorectal'] },
    settings: { sendCounts: true },
    progress: {
      exceptions: ['noRamq', 'unregistered'],
      newGuidance: null,
      checks: {
        breast: { searchedOn: null },
        cervix: { hasLetter: true, searchedOn: '2027-01-06' },
      },
    },
  });
});

test('someone stored as international is marked to be offered their own guidance', () => {
  const { data } = migrate(1, {
    profile: profile('international'),
    progress: { noRamq: false, checks: { breast: check({ tried: ['any/clinic'] }) } },
  });
  expect(data.profile).toEqual(profileOf());
  expect(data.progress).toMatchObject({
    newGuidance: 'unchecked',
    checks: { breast: { tried: ['international/any/clinic'] } },
  });
});

test('a past cancer is kept aside when the profile that would hold it is unreadable', () => {
  const { unreadable } = migrate(1, {
    profile: { age: 'old' },
    progress: { noRamq: false, checks: { lung: check({ exclusion: 'history' }) } },
  });
  expect(unreadable).toEqual([
    { part: 'profile', raw: '{"age":"old"}' },
    { part: 'progress', raw: expect.stringMatching(/"lung".*"history"/) },
  ]);
});
