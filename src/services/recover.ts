import { showWantedContent } from './content/loaded';

/** Starts again from what is stored. `redraw` mounts the screens afresh. */
export function recover(redraw?: () => void): void {
  showWantedContent();
  redraw?.();
}
