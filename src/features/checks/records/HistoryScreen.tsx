import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useGuidance, usePerson } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import {
  AfterFirstPaint,
  Button,
  Card,
  CheckIcon,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../shared/ui';
import { recordLines } from '../../../shared/wording/explain';

const PAGE = 12;
const FIRST_PAINT_ROWS = 5;

/** Every record can be reached here, even when its check has left the plan. */
export function HistoryScreen({ route, navigation }: ScreenProps<'History'>) {
  const words = useWords();
  const { t } = words;
  const { checks } = useGuidance();
  const only = checks.find(({ id }) => id === route.params?.checkId);
  const all = usePerson(({ records }) => records);
  const [shown, setShown] = useState(PAGE);
  const records = useMemo(
    () =>
      all
        .filter(({ checkId }) => !only || checkId === only.id)
        .sort((a, b) => (a.doneOn < b.doneOn ? 1 : -1)),
    [all, only],
  );

  const rows = records.slice(0, shown).map((record, index) => {
    const { id, checkId, doneOn, note } = record;
    const check = checks.find((it) => it.id === checkId);
    const detail = [...recordLines(record, check, words), note].filter(Boolean).join('\n');
    // One from a later release is shown, and left as it is.
    return check ? (
      <Row
        key={id}
        first={index === 0}
        lead={!only && <CheckIcon described check={check} size={40} />}
        title={words.date(doneOn)}
        detail={detail}
        onPress={() => navigation.navigate('Record', { checkId, recordId: id })}
      />
    ) : (
      <Stack key={id} gap="none" style={{ paddingVertical: 10 }}>
        <Text preset="strong">{words.date(doneOn)}</Text>
        <Text preset="small" tone="muted">{`${t('record.unknownCheck')}\n${detail}`}</Text>
      </Stack>
    );
  });

  return (
    <Screen
      title={t(only ? 'record.history' : 'record.allHistory')}
      about={only?.name}
      footer={
        only && (
          <Button
            kind="primary"
            icon={Plus}
            label={t('record.add')}
            onPress={() => navigation.navigate('Record', { checkId: only.id })}
          />
        )
      }
    >
      {rows.length > 0 ? (
        <Card kind="list">
          {rows.slice(0, FIRST_PAINT_ROWS)}
          <AfterFirstPaint>{rows.slice(FIRST_PAINT_ROWS)}</AfterFirstPaint>
        </Card>
      ) : (
        <Text>{t(only ? 'record.noneYet' : 'record.noneAtAll')}</Text>
      )}
      {records.length > shown && (
        <Button label={t('record.older')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Screen>
  );
}
