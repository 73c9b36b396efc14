import { useWords } from '../../shared/i18n';
import type { StoredData } from '../../shared/stored/schemas';
import { Card, Heading, List } from '../../shared/ui';

type Props = Pick<StoredData, 'records' | 'progress'> & { title: string; main?: boolean };

export function BackupContents({ title, records, progress, main }: Props) {
  const { t } = useWords();
  const bookings = Object.values(progress.checks).filter(({ booking }) => booking).length;
  const items = [
    t('backup.answers'),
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
