import { launch, LAVAL, press, spyOn, wait } from './support/phone';
import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { savePerson } from '../src/services/plan';
import { deleteRecord } from '../src/shared/stored';
import { recordOf } from '../src/shared/testing/people';
import { openReminder, PLACE } from './support/calendar';

const FIT = recordOf('colorectal', 'fit', '2026-06', { note: PLACE });

beforeEach(() => void (global.fetch = global.XMLHttpRequest = jest.fn()));
afterEach(() => expect(global.fetch).not.toHaveBeenCalled());

test('once there is no date ahead, there is nothing to add', async () => {
  await openReminder();
  await act(() => savePerson(deleteRecord(FIT.id)));
  await wait();
  expect(screen.getByText(/no date ahead/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add this event' })).toBeNull();
});

test('a phone shares the summary as text, in the chosen language, with notes only if chosen', async () => {
  const share = spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch(LAVAL, { records: [FIT] });
  await press('Summary');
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
