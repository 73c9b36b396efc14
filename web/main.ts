import { refreshView } from '../src/services/plan/viewModel';
import { storage } from '../src/services/storage';

/** Storage that is slower than this is waited for on screen. */
const HEAD_START_MS = 200;

// The stored data says which content to fetch. It then comes while the interface's script runs.
void Promise.race([
  storage.load().then(refreshView),
  new Promise((later) => setTimeout(later, HEAD_START_MS)),
]).then(() => import('./draw'));
