import { useEffect, useState } from 'react';
import { newId } from '../../../services/device/ids';
import { tell } from '../../../services/app/messages';
import { savePerson, useOfferedQuestions, usePlan } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { editChoices, type Detail } from '../../../shared/stored';
import { including } from '../../../shared/stored/changes';
import { BornInPage, ChoicePage, RelativesPage } from './ChoicePages';
import { LastTestPage } from './LastTestPage';
import { RunContext } from './Page';
import { SmokingPage } from './SmokingPage';

function pageOf(key: string) {
  const [about, checkId = ''] = key.split('/');
  if (about === 'lastTest') return <LastTestPage key={key} checkId={checkId} />;
  if (about === 'relativesHad') return <RelativesPage />;
  if (about === 'smoking') return <SmokingPage />;
  if (about === 'bornIn') return <BornInPage />;
  return <ChoicePage key={key} detail={about as Detail} />;
}

/** One follow-up question, or all the open ones in turn. An answer can open or close others. */
export function DetailsScreen({ route, navigation }: ScreenProps<'Details'>) {
  const { t } = useWords();
  const single = route.params?.key;
  const offered = useOfferedQuestions();
  const [id] = useState(newId);
  const [past, setPast] = useState<string[]>([]);
  const left = offered.map(({ key }) => key).filter((key) => !past.includes(key));

  // A page stays until it has finished, though saving it takes its question off the list.
  // The next one is known once the questions have been worked out again.
  const known = usePlan(({ details }) => details !== undefined);
  const [current, setCurrent] = useState(single ?? (known ? left[0] : undefined));
  const over = !current || past.includes(current);
  if (known && over && current !== left[0]) setCurrent(left[0]);
  const finished = known && !current && !left[0];

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
  if (!current) return null;

  const ahead = left.filter((key) => key !== current).length;
  const goOn = () => setPast(including(past, current, true));
  const onAnswered = () => {
    if (single || ahead === 0) tell(t('details.done'));
    if (single) navigation.goBack();
    else goOn();
  };
  const onSkip = () =>
    savePerson(
      editChoices(({ skipped }) => ({ skipped: including(skipped, current, true) })),
      { onSaved: goOn },
    );
  const number = past.length + (over ? 0 : 1);
  const step = single ? undefined : { number, total: number + ahead };
  const previous = past.at(-1);
  const goBack = () => {
    setPast(past.slice(0, -1));
    setCurrent(previous);
  };
  const onBack = previous ? goBack : undefined;
  return (
    <RunContext value={{ id, step, onBack, onSkip, onAnswered }}>{pageOf(current)}</RunContext>
  );
}
