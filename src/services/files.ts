import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

export type TextFile = { name: string; mimeType: string; text: string };
export type SaveOutcome = 'saved' | 'cancelled' | 'failed';
export type Picked = { text: string } | 'cancelled' | 'tooLarge' | 'failed';

const folder = () => `${Dirs.CacheDir}/outgoing`;

const remove = (path: string) => FileSystem.unlink(path).catch(() => undefined);

/** Removes the app's own copy of the last file that it handed over. */
export const forgetFiles = (): Promise<void> => remove(folder());

const whyNot = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed';

async function inCache({ name, text }: TextFile): Promise<string> {
  await forgetFiles();
  await FileSystem.mkdir(folder());
  await FileSystem.writeFile(`${folder()}/${name}`, text);
  return encodeURI(`file://${folder()}/${name}`);
}

/** Hands a file to the app that the person chooses, through the share sheet. */
export async function saveFile(file: TextFile): Promise<SaveOutcome> {
  const outcome = await inCache(file)
    .then((url) => Share.open({ url, type: file.mimeType, failOnCancel: false }))
    .then(({ success }) => (success ? 'saved' : 'cancelled'), whyNot);
  // Android answers once an app is chosen, before it has read the file. So a shared file stays
  // until the next one, or "Delete all my data".
  if (outcome !== 'saved') await forgetFiles();
  return outcome;
}

/** Puts a file in the folder that the person chooses. Android's share sheet offers no folder. */
export async function saveFileAs(file: TextFile): Promise<SaveOutcome> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [await inCache(file)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    });
    return error ? 'failed' : 'saved';
  } catch (error) {
    return whyNot(error);
  } finally {
    await forgetFiles();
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
