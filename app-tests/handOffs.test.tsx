import { isIos, LAVAL, openCheck, press, setAppState, stored, title } from './support/phone';
import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { searchOf } from '../src/shared/stored';
import { pickDay } from './support/datePicker';
import { native } from './support/native';

describe('the dialler', () => {
  /** The question is always on the check's page. After a call it is also pinned in view. */
  const isPinned = () => screen.getAllByRole('heading', { name: 'How did it go?' }).length === 2;
  const pinned = (name) => screen.getAllByRole('button', { name }).at(-1);

  async function callAndReturn() {
    await openCheck('Breast screening');
    expect(isPinned()).toBe(false);
    await press('Call 450-978-2129');
    await setAppState('background');
    await setAppState('active');
    expect(isPinned()).toBe(true);
  }

  test('on return, Booked leads to the appointment', async () => {
    await callAndReturn();
    await press(pinned('Booked'));
    await pickDay('Day', '2027-03-18T10:00:00');
    await press('Save');
    expect(title()).toBe('Breast screening');
    expect(screen.queryByText('How did it go?')).toBeNull();
    expect((await stored()).appointments).toMatchObject([
      { day: '2027-03-18', checks: [{ checkId: 'breast' }] },
    ]);
  });

  test('on return, No luck moves on to the next way, and can be undone', async () => {
    await callAndReturn();
    await press(pinned('No luck'));
    expect(isPinned()).toBe(false);
    expect(screen.getByText('Try this next')).toBeOnTheScreen();
    expect(searchOf(await stored(), 'breast').tried).toHaveLength(1);
    await press('Undo');
    expect(screen.getByText('Start here')).toBeOnTheScreen();
    expect(searchOf(await stored(), 'breast').tried).toEqual([]);
  });

  test('the question is not asked of another check', async () => {
    await callAndReturn();
    await press('Back');
    await press(/^(Colo|Bowel)/);
    expect(isPinned()).toBe(false);
  });

  test('a call that cannot be opened shows the number, with Copy', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL: tel:811'));
    await openCheck('Prostate screening', { ...LAVAL, age: 60, hasProstate: 'yes' });
    await press('Call 811');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:811');
    expect(screen.getByText(/If the call did not start/)).toBeOnTheScreen();
    expect(screen.getByText('Then: option 3')).toBeOnTheScreen();
    await press('Copy');
    expect(Clipboard.setString).toHaveBeenCalledWith('811');
  });
});

describe('the share sheet', () => {
  const sheet = isIos ? native.showShareActionSheetWithOptions : native.share;

  async function shareRule(outcome) {
    const error = new Error('Failed to open share dialog');
    sheet.mockImplementation(async (_, fail, done) => {
      if (isIos) return outcome === 'fails' ? fail(error) : done(outcome === 'shared', null);
      // Android never says whether the person went through with it.
      return outcome === 'fails' ? Promise.reject(error) : { action: 'sharedAction' };
    });
    await openCheck('Prostate screening', { age: 72, hasProstate: 'yes' });
    await press('Rule and source');
    await press('Share rule');
    return sheet.mock.lastCall[0].message;
  }

  test('gets the advice and the link in its text, since Android drops a separate link', async () => {
    expect(await shareRule('shared')).toMatch(/advises against[^]*https:\/\//);
    expect(sheet).toHaveBeenCalledTimes(1);
  });

  test('closed without sharing, it copies and says nothing', async () => {
    await shareRule('closed');
    expect(Clipboard.setString).not.toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('when it cannot open, the rule is copied and the person is told', async () => {
    const message = await shareRule('fails');
    expect(Clipboard.setString).toHaveBeenCalledWith(message);
    expect(screen.getByText(/we copied the rule/)).toBeOnTheScreen();
  });
});
