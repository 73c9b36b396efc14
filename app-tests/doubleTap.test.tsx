import {
  control,
  enabled,
  launch,
  LAVAL,
  openCheck,
  press,
  pressTab,
  stored,
  title,
  wait,
} from './support/phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { searchOf } from '../src/shared/stored';

const SPOT = { pageX: 180, pageY: 600 };
const ELSEWHERE = { pageX: 180, pageY: 520 };

/** The detector outlives each test, so the touch clock only goes forward. */
let clock = 0;
beforeEach(() => void (clock += 10_000));

/** A finger, through the responder system. Its time is in milliseconds since the phone started. */
async function touch(element, spot, after = 0) {
  const { onResponderGrant, onResponderRelease } = element.props;
  const nativeEvent = { ...spot, timestamp: (clock += after), touches: [], changedTouches: [spot] };
  const event = { nativeEvent, currentTarget: { measure: jest.fn() }, persist: jest.fn() };
  await act(async () => {
    onResponderGrant(event);
    onResponderRelease(event);
  });
  await wait();
}

/** How Android's screen reader presses: a click with no time and no place. */
async function click(element) {
  await act(async () => element.props.onClick({ nativeEvent: {} }));
  await wait();
}

async function openSettings() {
  await launch(LAVAL);
  await pressTab('Settings');
}

test('"Yes, delete everything" takes no answer in its first second, and then does', async () => {
  await openSettings();
  await touch(control('Delete all my data'), SPOT);
  for (const ms of [370, 500]) {
    await wait(ms);
    fireEvent.press(control('Yes, delete everything'));
  }
  await wait();
  expect(screen.getByText('Delete all your data?')).toBeOnTheScreen();
  expect((await stored()).profile).toMatchObject(LAVAL);
  await wait();
  await touch(control('Yes, delete everything'), SPOT, 1020);
  expect((await stored()).people).toEqual([]);
});

test('Cancel works at once, and asking again waits again', async () => {
  await openSettings();
  await press('Delete all my data');
  await touch(control('Cancel'), ELSEWHERE);
  expect(screen.queryByText('Delete all your data?')).toBeNull();
  await wait(1000);
  await press('Delete all my data');
  expect(control('Yes, delete everything')).toBeDisabled();
});

test('a double tap on Continue does not skip the region, and a quick tap elsewhere counts', async () => {
  await launch();
  await touch(control('Continue'), SPOT);
  await touch(control('Next'), SPOT, 120);
  expect(title()).toBe('Where do you live?');
  await touch(control(/^Quebec/, 'radio'), ELSEWHERE, 60);
  expect(control(/^Quebec/, 'radio')).toBeChecked();
});

test('a double tap on Save is one record, and presses nothing on the screen beneath', async () => {
  await openCheck('Breast screening');
  await press('I had this check');
  await press('2026', 'radio');
  await press('Normal', 'radio');
  await touch(control('Save'), SPOT);
  await touch(control('Rule and source'), SPOT, 200);
  expect(title()).toBe('Breast screening');
  expect((await stored()).records).toHaveLength(1);
});

test('a double tap on No luck gives up one route', async () => {
  await openCheck('Breast screening');
  await press('Call 450-978-2129');
  await touch(control('No luck'), SPOT);
  await touch(control('No luck'), SPOT, 200);
  expect(searchOf(await stored(), 'breast').tried).toHaveLength(1);
});

test("a screen reader's presses are never taken for a double tap", async () => {
  await openSettings();
  await click(control('Delete all my data'));
  await enabled(control('Yes, delete everything'));
  await click(control('Yes, delete everything'));
  expect((await stored()).people).toEqual([]);
});
