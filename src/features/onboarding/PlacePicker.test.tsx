import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadLanguage } from '../../services/content';
import { countries } from '../../shared/content/countries';
import english from '../../shared/content/generated/languages/en.json';
import french from '../../shared/content/generated/languages/fr.json';
import { WordsProvider } from '../../shared/i18n';
import { ThemeProvider } from '../../shared/ui';
import { PlacePicker } from './PlacePicker';

const onPick = jest.fn();
beforeAll(() => loadLanguage('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const open = (props) =>
  render(
    <ThemeProvider>
      <WordsProvider language="en">
        <PlacePicker
          title="Where?"
          jurisdictions={english.jurisdictions}
          onPick={onPick}
          onClose={jest.fn()}
          {...props}
        />
      </WordsProvider>
    </ThemeProvider>,
  );

/** The code of the country, or the id of the jurisdiction, that comes first. */
function firstFor(typed) {
  fireEvent.changeText(screen.getByLabelText(/^Search/), typed);
  fireEvent.press(screen.getAllByRole('radio')[0]);
  const [{ code, id }] = onPick.mock.lastCall;
  return code ?? id;
}

describe.each([
  ['countries', null],
  ['provinces', 'CA'],
])('from the list of %s', (_, partsOf) => {
  test.each([
    ['USA', 'US'],
    ['u.s.', 'US'],
    ['UK', 'GB'],
    ['Great Britain', 'GB'],
    ['Holland', 'NL'],
    ['Turkey', 'TR'],
    ['UAE', 'AE'],
    ['Czech Republic', 'CZ'],
    ['Allemagne', 'DE'],
    ['guinea', 'GN'],
    ['Kosovo', 'XK'],
    ['Canada', 'CA'],
    ['Ireland', 'IE'],
    ['Paris', 'FR'],
    ['England', 'gb-eng'],
    ['Ontario', 'ca-on'],
    [' toronto ', 'ca-on'],
    ['BC', 'ca-bc'],
    ['P.E.I.', 'ca-pe'],
    ['Nunavut', 'ca'],
    ['montreal', 'quebec'],
    ['WHO', 'international'],
    ['OMS', 'international'],
  ])('%s is found first', (typed, found) => {
    open({ partsOf });
    expect(firstFor(typed)).toBe(found);
  });
});

test("a namesake in the person's own country comes first", () => {
  open({ partsOf: 'CA' });
  expect(firstFor('London')).toBe('ca-on');
});

test('each part of a country is found by its name in the other language', () => {
  open();
  const parts = french.jurisdictions.filter(
    ({ country, partName }) => ['CA', 'GB'].includes(country) && !partName,
  );
  expect(parts.map(({ name }) => firstFor(name))).toEqual(parts.map(({ id }) => id));
});

test('the first rows come at once, and the list goes on to its end', () => {
  open();
  expect(screen.getAllByRole('radio')).toHaveLength(8);
  for (let turn = 0; turn < 20; turn++) act(() => jest.advanceTimersByTime(50));
  expect(screen.getAllByRole('radio')).toHaveLength(countries.length);
});
