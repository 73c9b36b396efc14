import type { UsageCount } from '../../shared/stored';

const TIMEOUT_MS = 10_000;

/** The only request that the app makes. */
export async function postCounts(endpoint: string, counts: UsageCount[], timeout = TIMEOUT_MS) {
  const { default: axios } = await import('axios');
  // React Native keeps and sends cookies by default, which could identify a phone.
  await axios.post(endpoint, counts, { timeout, withCredentials: false, withXSRFToken: false });
}
