import { act, render, screen } from '@testing-library/react-native';
import { WordsProvider } from '../../shared/i18n';
import { wordsFor } from '../../shared/testing/words';
import { screenChanged, tell } from '../app/messages';
import { MessageBar } from './MessageBar';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const undo = () => screen.queryByRole('button', { name: 'Undo' });
const draw = () =>
  render(
    <WordsProvider language="en">
      <MessageBar />
    </WordsProvider>,
  );

beforeEach(() => {
  jest.useFakeTimers();
  wordsFor('en');
});

test('an Undo outlasts its own navigation, however long the commit takes', async () => {
  tell('Deleted.', () => ({}));
  await wait(5000);
  draw();
  // The navigator reports in an effect of the commit that drew the message.
  act(screenChanged);
  await wait(60_000);
  expect(undo()).toBeTruthy();
});

test('a message goes with the screen on which it was seen, however soon they leave', async () => {
  draw();
  act(() => tell('Deleted.', () => ({})));
  await wait(50);
  expect(undo()).toBeTruthy();
  act(screenChanged);
  expect(undo()).toBeNull();
});
