import { openCheck, press, stored, title, type, wait } from './support/phone';
import { act, screen } from '@testing-library/react-native';

/** What react-native-screens sends once a swipe from the edge has ended. */
async function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const send = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  await act(async () => send({ nativeEvent: { dismissCount: 1 } }));
  await wait();
}

beforeEach(async () => {
  await openCheck('Breast screening');
  await press('I had this check');
});

test('a swipe leaves an untouched form at once', async () => {
  await swipeBack();
  expect(title()).toBe('Breast screening');
});

test('a swipe on a changed form is held back natively, and asks', async () => {
  await type('Note (optional)', 'left side');
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.preventNativeDismiss).toBe(true);
  await swipeBack();
  await press('Cancel');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('left side');
  await swipeBack();
  await press('Leave');
  expect(title()).toBe('Breast screening');
  expect((await stored()).records).toEqual([]);
});
