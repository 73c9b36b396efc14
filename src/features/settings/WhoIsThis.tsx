import { useToday } from '../../services/device/clock';
import { useWords } from '../../shared/i18n';
import { currentAge } from '../../shared/screening';
import type { Person } from '../../shared/stored';
import { Card, Heading, Row, Screen, Text } from '../../shared/ui';
import { nameOf } from '../../shared/wording/answers';

type Props = { person: Person; candidates: Person[]; onAnswer: (id: string | null) => void };

export function WhoIsThis({ person, candidates, onAnswer }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const describe = ({ profile, records }: Person) =>
    [
      profile && t('backup.restore.age', { count: currentAge(profile, today) }),
      records.length > 0
        ? t('backup.restore.testCount', { count: records.length })
        : t('backup.noTests'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Screen title={t('backup.restore.who')}>
      <Card kind="main">
        <Heading key={person.id} level={2} focusOn>
          {person.name ?? t('backup.restore.noName')}
        </Heading>
        <Text>{describe(person)}</Text>
      </Card>
      <Text>{t('backup.restore.whoWhy')}</Text>
      <Card kind="list">
        {candidates.map((candidate, index) => (
          <Row
            key={candidate.id}
            first={index === 0}
            title={nameOf(candidate, words)}
            detail={describe(candidate)}
            onPress={() => onAnswer(candidate.id)}
          />
        ))}
        <Row
          title={t('people.someoneElse')}
          detail={t('backup.restore.ownList')}
          onPress={() => onAnswer(null)}
        />
      </Card>
    </Screen>
  );
}
