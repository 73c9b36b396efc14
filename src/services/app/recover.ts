import { useViewModel } from '../plan';
import { refreshView } from '../plan/viewModel';

/** Starts again from what is stored. `redraw` mounts the screens afresh. */
export function recover(redraw?: () => void): void {
  useViewModel.setState({ failed: false });
  refreshView();
  redraw?.();
}
