import { Dirs, FileSystem } from 'react-native-file-access';
import { NativeDocumentPicker as picker } from '../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker';
import { forgetFiles, pickTextFile, saveFileAs } from './files';
import { handOver } from './outgoing';

const file = { name: 'a visit.ics', mimeType: 'text/calendar', text: 'Côté; <b>\n' };
const url = expect.stringMatching(`^file://${Dirs.CacheDir}/outgoing/[\\w-]+/a%20visit.ics$`);
const disk = FileSystem.filesystem;
const cancelled = Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

test.each(['saved', 'cancelled'])(
  'a file handed over as %s outlasts later files, until it is forgotten',
  async (outcome) => {
    const send = jest.fn(async () => outcome);
    expect(await handOver(file, send)).toBe(outcome);
    expect(send).toHaveBeenCalledWith(url);
    await handOver({ ...file, text: 'the next' }, send);
    await handOver(file, () => Promise.reject(new Error('no app')));
    await saveFileAs(file);
    expect([...disk.values()]).toEqual([file.text, 'the next']);
    await forgetFiles();
    expect(disk.size).toBe(0);
  },
);

test('a file that cannot be written is not sent', async () => {
  const send = jest.fn();
  FileSystem.writeFile.mockRejectedValueOnce(new Error('no room'));
  expect(await handOver(file, send)).toBe('failed');
  expect(send).not.toHaveBeenCalled();
});

test('forgetting files when there are none is no failure', () =>
  expect(forgetFiles()).resolves.toBeUndefined());

test.each([
  ['saved', async () => [{ uri: 'file:///chosen', error: null }]],
  ['failed', async () => [{ uri: 'file:///chosen', error: 'no room' }]],
  ['cancelled', () => Promise.reject(cancelled)],
])('saving to a folder gives %s, and leaves no copy', async (outcome, answer) => {
  let offered;
  picker.writeDocuments.mockImplementationOnce(({ sourceUris }) => {
    offered = [sourceUris, [...disk.values()]];
    return answer();
  });
  expect([await saveFileAs(file), disk.size]).toEqual([outcome, 0]);
  expect(offered).toEqual([[url], [file.text]]);
});

describe('picking a file', () => {
  const own = 'content://documents/7';
  function offer(uri, size) {
    disk.set(uri, 'ten chars.');
    picker.pick.mockResolvedValueOnce([{ uri, size }]);
  }

  test("reads it, and removes iOS's copy but never the person's own", async () => {
    offer('file:///tmp/org.app-Inbox/backup.json', 10);
    expect(await pickTextFile(10)).toEqual({ text: 'ten chars.' });
    offer(own, 10);
    expect(await pickTextFile(10)).toEqual({ text: 'ten chars.' });
    expect([...disk.keys()]).toEqual([own]);
  });

  test.each([10, null])(
    'refuses a large one unread, when its size is given as %s',
    async (size) => {
      offer(own, size);
      expect(await pickTextFile(9)).toBe('tooLarge');
      expect(FileSystem.readFile).not.toHaveBeenCalled();
    },
  );

  test('tells cancelling from failing', async () => {
    picker.pick.mockRejectedValueOnce(cancelled).mockResolvedValueOnce([{ uri: own, size: 1 }]);
    expect([await pickTextFile(9), await pickTextFile(9)]).toEqual(['cancelled', 'failed']);
  });
});
