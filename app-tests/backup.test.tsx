import { isIos, launch, LAVAL, press, pressTab, stored, title } from './support/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { FileSystem } from 'react-native-file-access';
import { NativeDocumentPicker as picker } from '../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker';
import { DATA_KEY } from '../src/services/storage/testing/storedValues.mjs';
import { appointmentOf, recordOf } from '../src/shared/testing/people';

const IN_FRENCH = {
  settings: { language: 'fr', callLanguage: 'en' },
  records: [
    recordOf('breast', 'mammogram', '2024-03', { note: 'Côté gauche' }),
    recordOf('colorectal', 'fit', '2026', { result: 'abnormal', returnOn: '2027-09' }),
  ],
  appointments: [appointmentOf('breast', '2027-02-01', { time: '14:30' })],
  searches: [{ checkId: 'breast', hasLetter: true }],
  choices: { exceptions: ['noRamq'], declined: { diabetes: '2026-12-01' } },
};

test('a phone saves a backup to a folder, and an emptied phone restores it', async () => {
  const uri = 'content://documents/7';
  // Android asks where in one call, and writes in a second.
  const asked = isIos ? picker.writeDocuments : picker.saveDocument;
  picker.writeDocuments.mockImplementationOnce(async () => {
    const [source] = asked.mock.lastCall[0].sourceUris;
    await FileSystem.cp(source.replace('file://', ''), uri);
    return [{ uri, error: null }];
  });
  await launch(LAVAL, IN_FRENCH);
  const before = await stored();
  await pressTab('Paramètres');
  await press(/^Faire une sauvegarde/);
  await press('Enregistrer le fichier');
  expect(screen.getByText(/Votre sauvegarde est prête/)).toBeOnTheScreen();
  expect([...FileSystem.filesystem.keys()]).toEqual([uri]);

  await press('Retour');
  await press('Supprimer toutes mes données');
  await press('Oui, tout supprimer');
  picker.pick.mockResolvedValueOnce([{ uri, size: 3000 }]);
  await press('Restore from a backup');
  await press('Choose the file');
  expect(screen.getByText(/^2 past tests/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(DATA_KEY)).toBeNull();
  await press('Restore this backup');
  expect(title()).toBe('Mes dépistages');
  expect(screen.getByText('Votre sauvegarde est restaurée.')).toBeOnTheScreen();
  expect(await stored()).toEqual(before);
});

test('a backup that the phone could not save says so', async () => {
  picker.writeDocuments.mockRejectedValueOnce(new Error('no room'));
  await launch(LAVAL);
  await pressTab('Settings');
  await press(/^Make a backup/);
  await press('Save the backup file');
  expect(screen.getByText(/The file was not saved/)).toBeOnTheScreen();
});
