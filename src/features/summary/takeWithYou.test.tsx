import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Share as TextShare } from 'react-native';
import { refreshToday } from '../../services/device/clock';
import { loadGuidance } from '../../services/content';
import { storage } from '../../services/storage';
import { WordsProvider } from '../../shared/i18n';
import { removeIntlThatHermesLacks } from '../../shared/testing/hermes';
import { profileOf, recordOf } from '../../shared/testing/people';
import { CalendarScreen, SummaryScreen } from '.';

const Stack = createNativeStackNavigator();
const PLACE = 'Côté, 2e étage; <b>B</b>\nLaval';
const booking = { day: '2027-02-01', time: '14:30', place: PLACE, phone: '450 555-0100' };

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));
async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function open(component, params) {
  useContent.setState({ loaded: { guidance: await loadGuidance('quebec', 'en') } });
  storage.store.setState({
    profile: profileOf({ jurisdiction: 'quebec', hasBreasts: 'yes' }),
    records: [recordOf('colorectal', 'fit', '2026-06', { note: PLACE })],
    progress: { ...NOTHING_STORED.progress, checks: { breast: { ...NOT_STARTED, booking } } },
  });
  render(
    <WordsProvider language="en">
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Only" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </WordsProvider>,
  );
  await settle();
}

beforeAll(removeIntlThatHermesLacks);
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00') });
  jest.clearAllMocks();
  refreshToday();
  global.fetch = global.XMLHttpRequest = jest.fn();
});
afterEach(() => expect(global.fetch).not.toHaveBeenCalled());

test('with no date ahead, there is nothing to add', async () => {
  await open(CalendarScreen, { checkId: 'breast', event: 'due' });
  expect(screen.getByText(/no date ahead/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Add this event' })).toBeNull();
});

test('a phone shares the summary as text, in the chosen language, with notes only if chosen', async () => {
  const share = jest.spyOn(TextShare, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open(SummaryScreen);
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  await press('Share');
  await press('Français', 'radio');
  await press('Include my notes', 'checkbox');
  await press('Share');
  const [english, french] = share.mock.calls.map(([{ message }]) => message);
  expect(english).toMatch(/^Screening summary\n[^]*June 2028/);
  expect(english).not.toContain('Côté');
  expect(french).toMatch(/^Résumé des dépistages\n[^]*juin 2028/);
  expect(french).toContain(PLACE);
});
