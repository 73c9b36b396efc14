import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { openLink } from '../../device/links';

/** A link that failed while its button opened another screen, until that screen's button says so. */
const useFailed = create<{ url?: string }>(() => ({}));

/** Opens a link, and tells when it is not known to have opened. `onOpened` shows another screen. */
export function useHandOff(url: string, onOpened?: () => void) {
  const [unopened, setUnopened] = useState<string>();
  const failedBefore = useFailed((failed) => !onOpened && failed.url === url);
  if (failedBefore && unopened !== url) setUnopened(url);
  useEffect(() => {
    if (failedBefore) useFailed.setState({ url: undefined });
  }, [failedBefore]);

  async function open() {
    // Told first, since someone whose dialler does not open goes on to dial by hand.
    onOpened?.();
    const opened = await openLink(url);
    setUnopened(opened ? undefined : url);
    if (onOpened && opened === false) useFailed.setState({ url });
  }
  return { open, inDoubt: unopened === url };
}
