import { offerOwnGuidance } from '../../shared/content/jurisdictions';
import { forPerson } from '../../shared/stored';
import { storage } from '../storage';
import { loadContentFor } from './save';
import { useViewModel } from './viewModel';

/** Offers it once to each person who is shown. Returns how to stop. */
export function offerOwnGuidanceOnce(): () => void {
  const offered = new Set<string>();
  function offer({ view } = useViewModel.getState()) {
    if (view?.person.choices.newGuidance !== 'unchecked' || offered.has(view.person.id)) return;
    offered.add(view.person.id);
    const change = forPerson(view.person.id, offerOwnGuidance(view.common.jurisdictions));
    void storage.saveQuietly(change, { prepare: loadContentFor(change) });
  }
  offer();
  return useViewModel.subscribe((state) => offer(state));
}
