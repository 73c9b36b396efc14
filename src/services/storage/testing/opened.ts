import { createStore } from '../createStore';

/** The app, launched on a device. */
export async function opened(device) {
  const app = createStore(device);
  await app.load();
  const state = () => app.store.getState();
  const data = () => {
    const { phase, quarantined, failure, ...stored } = state();
    return stored;
  };
  return { ...app, state, data };
}
