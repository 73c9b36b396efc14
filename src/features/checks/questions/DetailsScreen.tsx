import { useEffect, useState } from 'react';
import { newId } from '../../../services/ids';
import { tell } from '../../../services/messages';
import { useOfferedQuestions } from '../../../services/questions';
import { save } from '../../../services/storage';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { editProgress, including } from '../../../shared/stored/changes';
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
  return <ChoicePage key={key} detail={about === 'sex' ? 'sex' : 'overweight'} />;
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
  const [current, setCurrent] = useState(single ?? left[0]);
  if (current && past.includes(current)) setCurrent(left[0]);

  useEffect(() => {
    if (!current) navigation.goBack();
  }, [current, navigation]);
  if (!current) return null;

  const ahead = left.filter((key) => key !== current).length;
  const onAnswered = () => {
    if (single || ahead === 0) tell(t('details.done'));
    if (single) navigation.goBack();
    else setPast([...past, current]);
  };
  const onSkip = async () => {
    const skip = editProgress((before) => ({ skipped: including(before.skipped, current, true) }));
    if (await save(skip)) setPast([...past, current]);
  };
  const step = single ? undefined : { number: past.length + 1, total: past.length + 1 + ahead };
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
