import { setSettings } from '../../shared/stored';
import { afterPaint } from '../../shared/ui';
import { dismissMessage } from '../app/messages';
import { loadContent } from '../content/loaded';
import { storage } from '../storage';
import { turnTo, wantedBy } from './viewModel';

/** A slow file must not let an earlier choice overtake a later one. */
let lastAsked: string | undefined;

/** Turns this window to another person, who is also whom the app next opens on. */
export async function showPerson(id: string): Promise<void> {
  lastAsked = id;
  const { people, settings } = storage.store.getState();
  try {
    await loadContent(wantedBy({ settings, people: people.filter((person) => person.id === id) }));
  } catch {
    return storage.store.setState({ failure: 'notLoaded' });
  }
  if (id !== lastAsked) return;
  dismissMessage();
  turnTo(id);
  afterPaint(() => void storage.saveQuietly(setSettings({ lastPerson: id })));
}
