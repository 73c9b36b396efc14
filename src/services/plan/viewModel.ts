import { create } from 'zustand';
import type { Common } from '../../shared/content/guidance';
import { required } from '../../shared/content/lookup';
import { readLocale } from '../../shared/i18n/locale';
import { isAnswered, newPerson, type Person, type PersonalData } from '../../shared/stored';
import { afterPaint } from '../../shared/ui/AfterFirstPaint';
import type { Language } from '../../shared/i18n/languages';
import { useToday } from '../device/clock';
import { loadContent, loadedContent, type Wanted } from '../content/loaded';
import { newId } from '../device/ids';
import { deviceLocale } from '../device/locale';
import { storage } from '../storage';
import { planViewOf, withAllQuestions, type PlanView } from './planView';

export type View = {
  language: Language;
  common: Common;
  /** Whom this window shows. */
  person: Person;
  /** Undefined until they have finished the first questions. */
  plan: PlanView | undefined;
};

/**
 * The one view model. It is replaced whole, and only once the content that it needs has loaded, so
 * no screen ever sees one place's plan beside another's guidance.
 */
export const useViewModel = create<{
  view?: View;
  failed: boolean;
  /** A frame has shown this view, so the covered screens may now draw it too. */
  painted: boolean;
}>(() => ({ failed: false, painted: false }));

/** For a screen that has just been uncovered. */
export function lookAgain(): void {
  if (!useViewModel.getState().painted) useViewModel.setState({ painted: false });
}

export const currentPerson = (): Person =>
  required(useViewModel.getState().view, 'language').person;

/** Whom this window is turning to, until they are shown. */
let chosen: string | undefined;

export function turnTo(id: string): void {
  chosen = id;
  refreshView();
}

/** Each window keeps to its own person, whoever another window turns to. */
function personIn({ people, settings }: PersonalData): Person | undefined {
  const withId = (id: string | null | undefined) => people.find((person) => person.id === id);
  return (
    withId(chosen ?? useViewModel.getState().view?.person.id) ??
    withId(settings.lastPerson) ??
    people[0]
  );
}

/** The content that showing this data takes. */
export const wantedBy = (data: PersonalData): Wanted => ({
  language: data.settings.language ?? readLocale(deviceLocale()).language,
  jurisdiction: personIn(data)?.profile?.jurisdiction,
});

/** Stands for whoever is about to answer the first questions on an empty device. */
let newcomer: Person | undefined;

let cancelRest: (() => void) | undefined;

/** What follows the paint: the open questions, and once those are painted, the covered screens. */
function showRest() {
  const { view } = useViewModel.getState();
  if (view?.plan && !view.plan.details)
    show({ view: { ...view, plan: withAllQuestions(view.plan) } });
  else useViewModel.setState({ painted: true });
}

function show(state: { view: View; failed?: false }) {
  useViewModel.setState({ ...state, painted: false });
  cancelRest?.();
  cancelRest = afterPaint(showRest);
}

/** Brings the view model into step with the stored data and the date. */
export function refreshView(): void {
  const data = storage.store.getState();
  if (data.phase === 'loading') return;
  const wanted = wantedBy(data);
  const content = loadedContent(wanted);
  if (!content) {
    loadContent(wanted).then(refreshView, () => {
      if (!loadedContent(wantedBy(storage.store.getState())))
        useViewModel.setState({ failed: true });
    });
    return;
  }

  const { view: last, failed } = useViewModel.getState();
  const { common, guidance } = content;
  const stored = personIn(data);
  chosen = undefined;
  newcomer = stored ? undefined : (newcomer ?? newPerson(newId()));
  const person = stored ?? (newcomer as Person);
  const plan =
    guidance && isAnswered(person)
      ? planViewOf(person, guidance, useToday.getState(), last?.plan)
      : undefined;
  if (!failed && last?.common === common && last.person === person && last.plan === plan) return;

  show({ view: { language: wanted.language, common, person, plan }, failed: false });
}

/** Keeps the view model current. Returns how to stop. */
export function followStoredData(): () => void {
  const stops = [storage.store.subscribe(refreshView), useToday.subscribe(refreshView)];
  refreshView();
  return () => stops.forEach((stop) => stop());
}
