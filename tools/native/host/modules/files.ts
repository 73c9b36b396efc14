import { reply } from '../clock';
import { isIos } from '../engine';
import { handedOver } from './handedOver';
import { constants } from './reactNative';

/** react-native-file-access and @react-native-documents/picker, after their Kotlin and Swift. */

const CACHE = isIos ? '/var/mobile/Library/Caches' : '/data/user/0/org.checkupguide.app/cache';

const folders = new Set([CACHE]);
const files = new Map<string, string>();

const refusal = (code: string, message: string) => Object.assign(new Error(message), { code });
const nameIn = (path: string) => path.slice(path.lastIndexOf('/') + 1);
const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const pathOf = (uri: string) => decodeURI(uri.replace('file://', ''));

export const FileAccess = {
  ...constants({ CacheDir: CACHE }),
  mkdir: (path: string) =>
    reply(() => {
      if (!isIos && folders.has(path)) throw refusal('EEXIST', `'${path}' already exists.`);
      for (let folder = path; folder; folder = parentOf(folder)) folders.add(folder);
      return path;
    }),
  writeFile: (path: string, text: string) =>
    reply(() => {
      if (!folders.has(parentOf(path))) throw refusal('ERR', `Failed to write to '${path}'.`);
      files.set(path, text);
      return null;
    }),
  // On both platforms, a folder goes with all that it holds.
  unlink: (path: string) =>
    reply(() => {
      if (!files.delete(path) && !folders.delete(path))
        throw refusal('ERR', `Failed to unlink '${path}'.`);
      for (const paths of [files, folders])
        for (const inner of paths.keys()) if (inner.startsWith(`${path}/`)) paths.delete(inner);
      return null;
    }),
};

export function textAt(uri: string): string {
  const text = files.get(pathOf(uri));
  if (text === undefined) throw new Error(`${uri}: no such file`);
  return text;
}

/** The file is read only once the person has chosen where it goes. */
function saveCopy(source: string, name: string, uri: string) {
  handedOver.savedFiles.push({ name, text: textAt(source) });
  return [{ uri, name, error: null }];
}

type SaveOptions = { sourceUris: [string]; fileName: string };
let chosen: SaveOptions;

// Android chooses the place in one call and copies in a second. iOS does both, under the file's own name.
export const RNDocumentPicker = isIos
  ? {
      writeDocuments: ({ sourceUris: [source] }: SaveOptions) =>
        reply(() =>
          saveCopy(source, nameIn(pathOf(source)), `file:///Documents/${nameIn(source)}`),
        ),
    }
  : {
      saveDocument: (options: SaveOptions) =>
        reply(() => {
          chosen = options;
          return { uri: 'content://com.android.providers.downloads.documents/document/1' };
        }),
      writeDocuments: ({ uri }: { uri: string }) =>
        reply(() => saveCopy(chosen.sourceUris[0], chosen.fileName, uri)),
    };
