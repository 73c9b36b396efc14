import { act, fireEvent, screen } from '@testing-library/react-native';
import { native } from './native';
import { isIos, press, wait } from './phone';

const SLIDE_MS = 400;
const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

/** Opens a field's picker, and gives what the native half was told. */
export async function openPicker(label) {
  await press(new RegExp(`^${label}, `));
  await wait(SLIDE_MS);
  const { date, value = date, minimumDate, maximumDate } = isIos ? wheels().props : lastOpened();
  return { value: new Date(value), min: new Date(minimumDate), max: new Date(maximumDate) };
}

const lastOpened = () => native.open.mock.lastCall[0];

/** With no instant, it is confirmed untouched. */
export async function confirmPicker(instant) {
  const timestamp = instant && new Date(instant).getTime();
  if (isIos) {
    if (instant) await act(async () => wheels().props.onChange({ nativeEvent: { timestamp } }));
    fireEvent.press(screen.getByLabelText('Done'));
  } else {
    const result = { action: 'dateSetAction', timestamp: timestamp ?? lastOpened().value };
    await act(async () => native.closeDialog({ ...result, utcOffset: -300 }));
  }
  await wait();
  await wait(SLIDE_MS);
}

export async function cancelPicker() {
  if (isIos) fireEvent.press(screen.getByLabelText('Cancel'));
  else await act(async () => native.closeDialog({ action: 'dismissedAction' }));
  await wait();
  await wait(SLIDE_MS);
}

export async function pickDay(label, instant) {
  await openPicker(label);
  await confirmPicker(instant);
}
