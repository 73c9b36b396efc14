import { launch, LAVAL, openCheck, press, restart } from './support/phone';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { recordOf, TODAY } from '../src/shared/testing/people';
import { relativesWith } from '../src/shared/testing/situations';

const ENGLAND = { jurisdiction: 'gb-eng', countryCode: 'GB', hasFamilyDoctor: true };
const smoker = (quitYear = null) => ({
  age: 60,
  everSmoked: true,
  smoking: { years: 35, perDay: 20, quitYear, answeredOn: TODAY },
});

describe('pregnancy', () => {
  const woman = { age: 32, hasCervix: 'yes' };

  test.each([
    ['gb-eng', /Pregnant\?.*usually wait until 12 weeks after/],
    ['ie', /Pregnant\?.*3 months after/],
    ['ca-bc', /Pregnant\?.*home kit/],
    ['ca-on', /Pregnant\?.*still/],
    ['nz', /Pregnant\?.*still/],
    ['au', /Pregnant\?.*6 weeks/],
  ])("in %s, a due cervical test has that jurisdiction's line", async (jurisdiction, line) => {
    await openCheck('Cervical', { ...woman, jurisdiction });
    expect(screen.getByText(line)).toBeOnTheScreen();
  });

  test.each([
    ['in Quebec, which has none', LAVAL, []],
    ['for a follow-up', ENGLAND, [recordOf('cervix', 'hpv', '2026-11', { result: 'abnormal' })]],
  ])('there is no line %s', async (_, place, records) => {
    await openCheck('Cervical', { ...woman, ...place }, { records });
    expect(screen.queryByText(/Pregnant\?/)).toBeNull();
  });
});

test.each([
  [48, 1],
  [66, 0],
])(
  "in British Columbia, with a relative at %i, BC Cancer's advice shows %i times",
  async (age, times) => {
    const answers = { age: 55, jurisdiction: 'ca-bc', ...relativesWith('colorectal', age) };
    await openCheck('Colorectal', answers);
    await press(/^How to\sget it/);
    expect(screen.queryAllByText(/colonoscopy every 5 years/)).toHaveLength(times);
    expect(screen.queryAllByRole('link', { name: /^BC Cancer/ })).toHaveLength(times);
  },
);

describe('the quit line', () => {
  const TITLE = 'Free help to quit smoking';

  test('is shown to a smoker until it is closed, and stays on the lung check', async () => {
    await launch({ ...smoker(), jurisdiction: 'ca-on' });
    await press(TITLE);
    await press(/1-866-366-3667/);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:18663663667');
    await press('Do not show this again');
    await restart();
    expect(screen.queryByText(TITLE)).toBeNull();
    await press(/^Lung/);
    await press(TITLE);
    expect(screen.getByRole('button', { name: /1-866-366-3667/ })).toBeOnTheScreen();
  });

  test('is not shown to someone who has quit', async () => {
    await launch({ ...smoker(2015), ...LAVAL });
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test.each([
    ['us', /smokefree\.gov/, 1],
    ['gb-nir', /stopsmokingni\.info/, 0],
  ])('in %s gives the site', async (jurisdiction, site, numbers) => {
    await launch({ ...smoker(), jurisdiction });
    await press(/help to quit smoking/i);
    expect(screen.getByRole('link', { name: site })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /1-800-784-8669/ })).toHaveLength(numbers);
  });
});
