import { Dirs, FileSystem } from 'react-native-file-access';
import type { SaveOutcome, TextFile } from './files';
import { newId } from './ids';

/** The copies that a phone makes of files for other apps. A browser needs none. */

export const outgoingFolder = () => `${Dirs.CacheDir}/outgoing`;

export const remove = (path: string) => FileSystem.unlink(path).catch(() => undefined);

/** In a folder of its own, so that it replaces no file that another app has yet to read. */
export async function inCache({ name, text }: TextFile, own: string): Promise<string> {
  await FileSystem.mkdir(own);
  await FileSystem.writeFile(`${own}/${name}`, text);
  return encodeURI(`file://${own}/${name}`);
}

export const newFolder = () => `${outgoingFolder()}/${newId()}`;

/**
 * Gives a file's address to `send`, which passes it to another app. No answer tells when that app
 * has read it, so the file stays until the next launch, unless `send` fails.
 */
export async function handOver(
  file: TextFile,
  send: (url: string) => Promise<SaveOutcome>,
): Promise<SaveOutcome> {
  const own = newFolder();
  try {
    return await send(await inCache(file, own));
  } catch {
    await remove(own);
    return 'failed';
  }
}
