import { useState } from 'react';
import { savePerson } from '../../services/plan';
import type { Situation } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { editChoices } from '../../shared/stored';
import { including } from '../../shared/stored/changes';
import { Button, Card, Dialog, Row, Text, Wrap } from '../../shared/ui';

/** The place's own cases in which the usual routes would refuse this person. */
function useExceptions({ exceptions }: Situation) {
  const { t } = useWords();
  return exceptions.map((exception) => ({
    ...exception,
    hint: t('where.exceptionsHint', { label: exception.label }),
    change: (on: boolean) =>
      editChoices((before) => ({ exceptions: including(before.exceptions, exception.id, on) })),
  }));
}

/** The ones that they confirmed, by name, each with a way back. */
export function ConfirmedExceptions({ situation }: { situation: Situation }) {
  const { t } = useWords();
  return useExceptions(situation)
    .filter(({ confirmed }) => confirmed)
    .map(({ label, change }) => (
      <Wrap key={label} gap="none">
        <Text preset="small" style={{ flexGrow: 1, flexBasis: 200 }}>
          {t('where.youSaid', { label })}
        </Text>
        <Button
          kind="link"
          label={t('common.undo')}
          about={label}
          onPress={() => savePerson(change(false))}
        />
      </Wrap>
    ));
}

/** The others, behind one row. Nothing is stored until it is confirmed. */
export function ExceptionsRow({ situation }: { situation: Situation }) {
  const { t } = useWords();
  const offered = useExceptions(situation).filter(({ confirmed }) => !confirmed);
  const [shown, setShown] = useState<'list' | (typeof offered)[number]>();
  const close = () => setShown(undefined);
  const chosen = shown === 'list' ? undefined : shown;
  const [first, second] = offered;
  if (!first) return null;
  return (
    <>
      <Row
        small
        title={t('where.exceptions')}
        detail={first.hint}
        onPress={() => setShown(second ? 'list' : first)}
      />
      {shown && (
        <Dialog
          title={chosen?.label ?? t('where.exceptions')}
          onClose={close}
          question={
            chosen && {
              text: chosen.effect,
              action: t('where.confirmException'),
              onConfirm: () => savePerson(chosen.change(true)),
            }
          }
        >
          <Card kind="list">
            {offered.map((it) => (
              <Row
                small
                key={it.label}
                first={it === first}
                title={it.label}
                onPress={() => setShown(it)}
              />
            ))}
          </Card>
          <Button label={t('where.noException')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
