import { useWords } from '../../shared/i18n';
import type { Person } from '../../shared/stored';
import { Card, Heading, List } from '../../shared/ui';
import { nameOf } from '../../shared/wording/answers';

type Props = { people: Person[]; title: string; main?: boolean };

export function BackupContents({ title, people, main }: Props) {
  const words = useWords();
  const { t } = words;
  const records = people.flatMap((person) => person.records);
  const bookings = people.flatMap((person) => person.appointments).length;
  const items = [
    people.length > 1 || people[0]?.name
      ? t('backup.people', { names: people.map((it) => nameOf(it, words)).join(', ') })
      : t('backup.answers'),
    records.length > 0 ? t('backup.tests', { count: records.length }) : t('backup.noTests'),
    ...(bookings > 0 ? [t('backup.bookings', { count: bookings })] : []),
    t('backup.settings'),
  ];
  return (
    <Card kind={main ? 'main' : undefined}>
      <Heading level={2} focusOn={main}>
        {title}
      </Heading>
      <List items={items} />
    </Card>
  );
}
