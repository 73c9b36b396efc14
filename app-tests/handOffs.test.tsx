import {
  control,
  isIos,
  LAVAL,
  openCheck,
  press,
  setAppState,
  stored,
  title,
} from './support/phone';
import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { searchOf } from '../src/shared/stored';
import { native } from './support/native';

describe('the dialler', () => {
  async function callAndReturn() {
    await openCheck('Breast screening');
    expect(screen.queryByText('How did it go?')).toBeNull();
    await press('Call 450-978-2129');
    await setAppState('background');
    await setAppState('active');
  }

  test('on return, the words to say and the outcomes of that call are on screen', async () => {
    await callAndReturn();
    expect(screen.getByText(/^Hello.*invitation letter/)).toBeOnTheScreen();
    expect(control('How did it go?', 'heading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Booked' })).toBeNull();
    await press('They are sending a letter');
    expect(title()).toBe('Waiting for the letter');
    expect(screen.getByText(/^If it has not come by January\s27/)).toBeOnTheScreen();
    expect(screen.queryByText('How did it go?')).toBeNull();
    expect((await stored()).appointments).toEqual([]);
  });

  test('on return, No luck moves on to the next route, and can be undone', async () => {
    await callAndReturn();
    const first = title();
    await press('No luck');
    expect(control('Call 811')).toBeOnTheScreen();
    expect(screen.getByText(`Noted. Next to try: ${title()}.`)).toBeOnTheScreen();
    expect(searchOf(await stored(), 'breast').tried).toHaveLength(1);
    await press('Undo');
    expect(title()).toBe(first);
    expect(searchOf(await stored(), 'breast').tried).toEqual([]);
  });

  test('the question is not asked of another check', async () => {
    await callAndReturn();
    await press('Back');
    await press('Back');
    await press(/^(Colo|Bowel)/);
    expect(title()).toMatch(/^Colorectal/);
    expect(screen.queryByText('How did it go?')).toBeNull();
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
