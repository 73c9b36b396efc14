import type { Picked, SaveOutcome, TextFile } from './files';

/** Safari reads the address only once the person accepts the download. */
const KEEP_ADDRESS_MS = 60_000;

export const forgetFiles = async (): Promise<void> => undefined;

/** A browser does not say what became of a download. */
export async function saveFileAs({ name, mimeType, text }: TextFile): Promise<SaveOutcome> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return 'saved';
}

export async function pickTextFile(maxBytes: number): Promise<Picked> {
  // Safari sends no change event to an input that is outside the page.
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return 'cancelled';
  if (file.size > maxBytes) return 'tooLarge';
  return file.text().then(
    (text) => ({ text }),
    () => 'failed',
  );
}
