import { forPerson } from '../../../shared/stored';
import { createStore } from '../createStore';

/** The app, launched on a device. */
export async function opened(device) {
  const app = createStore(device);
  await app.load();
  const state = () => app.store.getState();
  return {
    ...app,
    state,
    data() {
      const { phase, quarantined, failure, ...stored } = state();
      return stored;
    },
    person: () => state().people[0],
    savePerson: (change) => app.save(forPerson(state().people[0].id, change)),
    /** The parts that the notice about damage names. */
    damaged: () => state().quarantined.flatMap(({ part, told }) => (told ? [] : part)),
    quarantined: () => state().quarantined.map(({ raw }) => raw),
  };
}
