import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadLanguage } from '../../services/content';
import { countries } from '../../shared/content/countries';
import { WordsProvider } from '../../shared/i18n';
import { ThemeProvider } from '../../shared/ui';
import { CountryPicker } from './CountryPicker';

const onPick = jest.fn();
beforeAll(() => loadLanguage('en'));
beforeEach(() => {
  jest.useFakeTimers();
  render(
    <ThemeProvider>
      <WordsProvider language="en">
        <CountryPicker value="CA" onPick={onPick} onClose={jest.fn()} />
      </WordsProvider>
    </ThemeProvider>,
  );
});
afterEach(() => jest.useRealTimers());

test.each([
  ['USA', 'US'],
  ['u.s.', 'US'],
  ['UK', 'GB'],
  ['England', 'GB'],
  ['Angleterre', 'GB'],
  ['Great Britain', 'GB'],
  ['Holland', 'NL'],
  ['Turkey', 'TR'],
  ['UAE', 'AE'],
  ['Czech Republic', 'CZ'],
  ['Allemagne', 'DE'],
  ['guinea', 'GN'],
])('%s is found first', (typed, code) => {
  fireEvent.changeText(screen.getByLabelText('Search countries'), typed);
  fireEvent.press(screen.getAllByRole('radio')[0]);
  expect(onPick).toHaveBeenLastCalledWith(code);
});

test('the first rows come at once, and the list goes on to its end', () => {
  expect(screen.getAllByRole('radio')).toHaveLength(8);
  for (let turn = 0; turn < 20; turn++) act(() => jest.advanceTimersByTime(50));
  expect(screen.getAllByRole('radio')).toHaveLength(countries.length);
});
