import { share, type ShareOutcome } from '../device/share';
import { tell, tellFailure } from './messages';

/** Shares text, and says what happened when no share sheet did. */
export async function shareText(
  text: string,
  say: { copied: string; failed: string },
): Promise<ShareOutcome> {
  const outcome = await share(text);
  if (outcome === 'copied') tell(say.copied);
  if (outcome === 'failed') tellFailure(say.failed);
  return outcome;
}
