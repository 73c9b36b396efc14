import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { inCache, newFolder, outgoingFolder, remove } from './outgoing';

export type TextFile = { name: string; mimeType: string; text: string };
export type SaveOutcome = 'saved' | 'cancelled' | 'failed';
export type Picked = { text: string } | 'cancelled' | 'tooLarge' | 'failed';

/** Removes the app's own copies of the files that it handed over. */
export const forgetFiles = (): Promise<void> => remove(outgoingFolder());

const whyNot = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed';

/** Puts a file in the folder that the person chooses. Android's share sheet offers no folder. */
export async function saveFileAs(file: TextFile): Promise<SaveOutcome> {
  const own = newFolder();
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [await inCache(file, own)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    });
    return error ? 'failed' : 'saved';
  } catch (error) {
    return whyNot(error);
  } finally {
    await remove(own);
  }
}

/** Any type can be picked, since mail and cloud apps often mislabel JSON. */
export async function pickTextFile(maxBytes: number): Promise<Picked> {
  let uri = '';
  try {
    const [file] = await pick({ mode: 'import' });
    uri = file.uri;
    const size = file.size ?? (await FileSystem.stat(uri)).size;
    return size > maxBytes ? 'tooLarge' : { text: await FileSystem.readFile(uri) };
  } catch (error) {
    return whyNot(error);
  } finally {
    // iOS imports a copy into the app's temporary folder. Android gives the person's own file.
    if (/^file:.*-Inbox\//.test(uri)) await remove(uri);
  }
}
