import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useGuidanceOf } from '../../services/content/useGuidanceOf';
import { useToday } from '../../services/device/clock';
import { showPerson, useView } from '../../services/plan';
import { planViewOf } from '../../services/plan/planView';
import { useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { isAnswered, type Person } from '../../shared/stored';
import { Button, Card, Dialog, Row, useAfterFirstPaint } from '../../shared/ui';
import { nameOf } from '../../shared/wording/answers';

const OPEN_KINDS = ['toDo', 'diagnosis', 'unknown'] as const;

/** How things stand for someone, under their own guidance. */
function PersonRow({
  person,
  first,
  onPress,
}: {
  person: Person;
  first: boolean;
  onPress: () => void;
}) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { guidance } = useGuidanceOf(person.profile?.jurisdiction);
  const shown = useView((view) => view.person.id === person.id);
  const painted = useAfterFirstPaint();
  const overview = useMemo(
    () =>
      painted && guidance && isAnswered(person)
        ? planViewOf(person, guidance, today).overview
        : undefined,
    [painted, person, guidance, today],
  );
  const standing = overview && (OPEN_KINDS.find((kind) => kind === overview.kind) ?? 'nothing');
  return (
    <Row
      first={first}
      role="radio"
      aria-checked={shown}
      icon={shown ? Check : undefined}
      title={nameOf(person, words)}
      detail={
        !person.profile
          ? t('people.unfinished')
          : standing
            ? t(`people.standing.${standing}`, { count: overview.counts.toDo })
            : '…'
      }
      onPress={onPress}
    />
  );
}

export function Switcher({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const people = useStored((state) => state.people);
  function choose(id: string) {
    onClose();
    void showPerson(id);
  }
  return (
    <Dialog title={t('people.whose')} onClose={onClose}>
      <Card kind="list" role="radiogroup" aria-label={t('people.whose')}>
        {people.map((person, index) => (
          <PersonRow
            key={person.id}
            person={person}
            first={index === 0}
            onPress={() => choose(person.id)}
          />
        ))}
      </Card>
      <Button label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
