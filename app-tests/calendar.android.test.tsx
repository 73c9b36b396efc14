import { press, restart, setAppState } from './support/phone';
import { screen } from '@testing-library/react-native';
import { NativeDocumentViewer } from '../node_modules/@react-native-documents/viewer/lib/module/spec/NativeDocumentViewer';
import { disk, eventAt, openBooking, openReminder, PLACE } from './support/calendar';

const { viewDocument } = NativeDocumentViewer;
const viewed = () => eventAt(viewDocument.mock.lastCall[0]);

test("the event is shown, then opened in the calendar's importer, naming no check", async () => {
  await openBooking();
  expect(screen.getByText(PLACE)).toBeOnTheScreen();
  expect(screen.getByText(/^Your calendar app opens/)).toBeOnTheScreen();
  expect(viewDocument).not.toHaveBeenCalled();
  await press('Add this event');
  expect(viewDocument.mock.lastCall.slice(0, 3)).toEqual([
    expect.stringMatching(/\/reminder-2027-02-01\.ics$/),
    'read',
    'text/calendar',
  ]);
  expect(viewed()).toMatchObject({ location: PLACE, start: '2027-02-01T19:30:00Z' });
  expect([...disk].join()).not.toMatch(/breast|mammo/i);
  // The importer does not say whether the event was saved.
  expect(screen.getByText(/Check that it is in your calendar/)).toBeOnTheScreen();

  await press(/Name the check/, 'checkbox');
  await press('Add this event');
  expect(viewed().summary).toBe('Appointment: Breast screening');
});

test('the file stays for the calendar to read, and is gone at the next launch', async () => {
  await openReminder();
  await press('Add this event');
  await setAppState('background');
  await setAppState('active');
  expect(viewed().start).toBe('2028-04-06');
  await restart();
  expect(disk.size).toBe(0);
});

test('a phone with no calendar app is told so, and keeps no file', async () => {
  viewDocument.mockRejectedValueOnce(
    Object.assign(new Error('No Activity found'), { code: 'UNABLE_TO_OPEN_FILE_TYPE' }),
  );
  await openReminder();
  await press('Add this event');
  expect(screen.getByText(/^No calendar app opened the event/)).toBeOnTheScreen();
  expect(disk.size).toBe(0);
});

test('an alert that passed while the screen was open gives way to the next', async () => {
  await openBooking({ day: '2027-01-07', time: null });
  expect(screen.getByText(/^Alert on January\s6, 2027.*6:00/)).toBeOnTheScreen();
  jest.setSystemTime(new Date('2027-01-06T19:00:00'));
  await press('Add this event');
  expect(viewed().alerts).toEqual(['2027-01-07 07:00']);
  expect(screen.getByText(/^Alert on January\s7, 2027.*7:00/)).toBeOnTheScreen();
});
