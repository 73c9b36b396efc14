import { useEffect, useRef, useState } from 'react';
import { newId } from '../../../services/device/ids';
import { tell } from '../../../services/app/messages';
import {
  savePerson,
  useOfferedQuestions,
  useOpenQuestions,
  usePlan,
  useProfile,
} from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps, StackParams } from '../../../shared/ui/navigation';
import {
  cancersIn,
  editChoices,
  FAMILY_CANCERS,
  type Detail,
  type FamilyCancer,
} from '../../../shared/stored';
import { including } from '../../../shared/stored/changes';
import { BornInPage, CancersPage, ChoicePage } from './ChoicePages';
import { HealthPage } from './HealthPage';
import { LastTestPage } from './LastTestPage';
import { RunContext } from './Page';
import { RelativesPage } from './RelativesPage';
import { SmokingPage } from './SmokingPage';

function pageOf(key: string) {
  const [about, id = ''] = key.split('/');
  if (about === 'lastTest') return <LastTestPage key={key} checkId={id} />;
  if (about === 'health') return <HealthPage />;
  if (about === 'relativesHad') return <CancersPage />;
  if (about === 'relatives') return <RelativesPage key={key} cancer={id as FamilyCancer} />;
  if (about === 'smoking') return <SmokingPage />;
  if (about === 'bornIn') return <BornInPage />;
  return <ChoicePage key={key} detail={about as Detail} />;
}

/** The keys of the questions that a run still has to ask. Naming a cancer leads on to its details. */
function useToAsk({ key: single, review }: Partial<StackParams['Details']> = {}): string[] {
  const offered = useOfferedQuestions();
  const open = useOpenQuestions();
  const profile = useProfile();
  if (!single) return offered.map(({ key }) => key);
  if (single !== 'relativesHad') return [];
  return FAMILY_CANCERS.filter((cancer) => cancersIn(profile)?.includes(cancer))
    .map((cancer) => ({ key: `relatives/${cancer}`, given: profile.relativeDetails[cancer] }))
    .filter(({ key, given }) => (given ? review : open.some((question) => question.key === key)))
    .map(({ key }) => key);
}

/** One further question, or all the open ones in turn. An answer can open or close others. */
export function DetailsScreen({ route, navigation }: ScreenProps<'Details'>) {
  const { t } = useWords();
  const single = route.params?.key;
  const [id] = useState(newId);
  const [past, setPast] = useState<string[]>([]);
  const left = useToAsk(route.params).filter((key) => !past.includes(key));

  // A page stays until it has finished, though saving it takes its question off the list.
  // The next one is known once the questions have been worked out again.
  const known = usePlan(({ details }) => details !== undefined);
  const [current, setCurrent] = useState(single ?? (known ? left[0] : undefined));
  const over = !current || past.includes(current);
  if (known && over && current !== left[0]) setCurrent(left[0]);
  const finished = known && !current && !left[0];

  const answered = useRef(false);
  useEffect(() => {
    if (!finished) return;
    if (answered.current) tell(t('details.done'));
    navigation.goBack();
  }, [finished, navigation, t]);
  if (!current) return null;

  const ahead = left.filter((key) => key !== current).length;
  const leadsOn = current === 'relativesHad';
  const goOn = () => setPast(including(past, current, true));
  const onAnswered = () => {
    answered.current = true;
    if (!single || single === 'relativesHad') return goOn();
    tell(t('details.done'));
    navigation.goBack();
  };
  const onSkip = () =>
    savePerson(
      editChoices(({ skipped }) => ({ skipped: including(skipped, current, true) })),
      { onSaved: goOn },
    );
  const number = past.length + (over ? 0 : 1);
  const step = single ? undefined : { number, total: number + ahead };
  const action = step && t(ahead > 0 || leadsOn ? 'common.next' : 'questions.finish');
  const previous = past.at(-1);
  const goBack = () => {
    setPast(past.slice(0, -1));
    setCurrent(previous);
  };
  const onBack = previous ? goBack : undefined;
  return (
    <RunContext value={{ id, step, action, onBack, onSkip, onAnswered }}>
      {pageOf(current)}
    </RunContext>
  );
}
