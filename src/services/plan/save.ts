import { create } from 'zustand';
import { reopeningRoutes } from '../../shared/access';
import { forPerson, type Change, type PersonChange } from '../../shared/stored';
import { loadContent, loadedContent } from '../content/loaded';
import { tell } from '../app/messages';
import { storage } from '../storage';
import { NotLoadedError } from '../storage/failures';
import { currentPerson, lookAgain, useViewModel, wantedBy } from './viewModel';

export type SaveOptions<Undo> = {
  /** Confirms the save in view. */
  say?: string;
  undo?: Undo;
  /** Drawn in the same commit as the saved data: closing a form, for one. */
  onSaved?: () => void;
};

export const useSaveAwaitsContent = create<boolean>(() => false);

/** A change to a language or a place is saved only once the app is able to show it. */
export const loadContentFor = (change: Change) => async () => {
  const before = storage.store.getState();
  const wanted = wantedBy({ ...before, ...change(before) });
  if (loadedContent(wanted)) return;
  useSaveAwaitsContent.setState(true, true);
  try {
    await loadContent(wanted);
  } catch {
    throw new NotLoadedError();
  } finally {
    useSaveAwaitsContent.setState(false, true);
  }
};

/** Resolves to false, and tells the person why, when the change was not saved. */
export const save = (change: Change, { say, undo, onSaved }: SaveOptions<Change> = {}) =>
  storage.save(change, {
    prepare: loadContentFor(change),
    onSaved() {
      if (say) tell(say, undo);
      onSaved?.();
      lookAgain();
    },
  });

/** Saves for the person in view at this moment. The undo stays theirs. */
export function savePerson(change: PersonChange, options: SaveOptions<PersonChange> = {}) {
  const { id } = currentPerson();
  const plan = useViewModel.getState().view?.plan;
  const { undo } = options;
  const whole = plan ? reopeningRoutes(change, plan.guidance, plan.today) : change;
  return save(forPerson(id, whole), { ...options, undo: undo && forPerson(id, undo) });
}
