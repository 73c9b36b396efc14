import { press, restart, spyOn } from './support/phone';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import EventEditor from '../src/services/device/calendar/NativeEventEditor';
import { disk, eventAt, openBooking, openReminder, PLACE } from './support/calendar';
import { native } from './support/native';

const shareSheet = native.showShareActionSheetWithOptions;
const runOn = (version) => spyOn(Platform, 'Version', 'get').mockReturnValue(version);

describe.each(['17.0', '26.1'])('iOS %s', (version) => {
  beforeEach(() => runOn(version));

  test("a booking opens in the calendar's editor, with its alert and no file", async () => {
    await openBooking();
    expect(screen.getByText(/^The event opens, filled in/)).toBeOnTheScreen();
    await press('Add this event');
    expect(EventEditor.open).toHaveBeenCalledWith({
      title: 'Appointment',
      place: PLACE,
      notes: 'Phone: 450 555-0100',
      allDay: false,
      start: Date.parse('2027-02-01T19:30Z'),
      end: Date.parse('2027-02-01T20:30Z'),
      alert: Date.parse('2027-01-31T14:00Z'),
    });
    expect(screen.getByText('The event is in your calendar.')).toBeOnTheScreen();
    expect([disk.size, shareSheet.mock.calls]).toEqual([0, []]);
  });
});

test('a reminder takes one day, cancelling claims nothing, and a failure says so', async () => {
  runOn('17.0');
  EventEditor.open.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('No screen'));
  await openReminder();
  await press('Add this event');
  const midnight = Date.parse('2028-04-06T04:00Z');
  expect(EventEditor.open).toHaveBeenCalledWith(
    expect.objectContaining({ allDay: true, start: midnight, end: midnight, place: '' }),
  );
  expect(screen.queryByText(/^The event (is in|did not)/)).toBeNull();
  await press('Add this event');
  expect(screen.getByText(/^The event did not open/)).toBeOnTheScreen();
});

describe.each(['15.1', '16.7.10'])('iOS %s, where the editor needs a permission', (version) => {
  beforeEach(() => runOn(version));

  test.each([
    [true, 'com.apple.UIKit.activity.Mail'],
    [false, null],
  ])('sends a file, kept until the next launch, when the sheet says %s', async (sent, app) => {
    shareSheet.mockImplementationOnce((_, __, done) => done(sent, app));
    await openBooking();
    expect(screen.getByText(/Choose Mail/)).toBeOnTheScreen();
    await press('Add this event');
    expect(eventAt(shareSheet.mock.lastCall[0].url).location).toBe(PLACE);
    expect(screen.queryAllByText(/^The file was shared/)).toHaveLength(sent ? 1 : 0);
    expect(EventEditor.open).not.toHaveBeenCalled();
    await restart();
    expect(disk.size).toBe(0);
  });
});

test('a share sheet that never answers, as after a discarded email, can be opened again', async () => {
  runOn('16.0');
  await openBooking();
  await press('Add this event');
  await press('Add this event');
  expect(shareSheet).toHaveBeenCalledTimes(2);
});
