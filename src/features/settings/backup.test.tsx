import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FileSystem } from 'react-native-file-access';
import { loadLanguage } from '../../services/content';
import { tell } from '../../services/app/messages';
import { storage } from '../../services/storage';
import { DATA_KEY, toStored } from '../../services/storage/testing/storedValues.mjs';
import { WordsProvider } from '../../shared/i18n';
import sample from '../../shared/stored/testing/backup-2.json';
import { ThemeProvider } from '../../shared/ui';
import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';

jest.mock('../../services/app/messages');

const stored = toStored(sample.data);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const show = (page) =>
  render(
    <ThemeProvider>
      <WordsProvider language="en">
        <NavigationContainer>{page}</NavigationContainer>
      </WordsProvider>
    </ThemeProvider>,
  );

beforeEach(async () => {
  await loadLanguage('en');
  await AsyncStorage.setMany(stored);
  await storage.load();
});

test('a phone saves a backup to a folder, and an emptied phone restores it', async () => {
  const uri = 'content://documents/7';
  picker.writeDocuments.mockImplementationOnce(async ({ sourceUris: [source] }) => {
    await FileSystem.cp(source.replace('file://', ''), uri);
    return [{ uri, error: null }];
  });
  const backup = show(<BackupScreen />);
  press('Save the backup file');
  await screen.findByText(/Your backup is ready/);
  backup.unmount();
  expect([...FileSystem.filesystem.keys()]).toEqual([uri]);

  await storage.deleteAll();
  picker.pick.mockResolvedValueOnce([{ uri, size: 3000 }]);
  show(<RestoreScreen />);
  press('Choose the file');
  await screen.findByText(/^2 past tests/);
  expect(await AsyncStorage.getItem(DATA_KEY)).toBeNull();
  press('Restore this backup');
  await waitFor(() => expect(tell).toHaveBeenCalledWith('Votre sauvegarde est restaurée.'));
  expect(await AsyncStorage.getItem(DATA_KEY)).toBe(stored[DATA_KEY]);
});

test('a backup that the phone could not save says so', async () => {
  picker.writeDocuments.mockRejectedValueOnce(new Error('no room'));
  show(<BackupScreen />);
  press('Save the backup file');
  expect(await screen.findByText(/The file was not saved/)).toBeOnTheScreen();
});
