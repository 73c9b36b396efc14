const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

/** Where usage counts go: null for nowhere, and otherwise an address that is safe to send to. */
export function countsEndpoint(setting: string | undefined): string | null {
  const text = setting?.trim();
  if (!text) return null;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && LOOPBACK.includes(url.hostname))
  ) {
    return url.href;
  }
  throw new Error(`COUNTS_ENDPOINT must be an https address, or http on loopback, not "${text}".`);
}
