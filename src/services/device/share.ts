import { Share } from 'react-native';
import { copy } from './clipboard';

export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'failed';

/** Opens the share sheet, or copies where there is none. Android drops `url`, so links go in the text. */
export async function share(message: string): Promise<ShareOutcome> {
  try {
    // A browser resolves with nothing.
    const result: { action: string } | undefined = await Share.share({ message });
    return result?.action === 'dismissedAction' ? 'cancelled' : 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'cancelled';
    return (await copy(message)) ? 'copied' : 'failed';
  }
}
