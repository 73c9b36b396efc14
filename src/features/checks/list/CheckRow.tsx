import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../services/device/clock';
import { useGuidance, type CheckView } from '../../../services/plan';
import { usageCounts } from '../../../services/usage-counts';
import type { Day } from '../../../shared/dates';
import { useWords, type Words } from '../../../shared/i18n';
import { CheckIcon, space, Tappable, Text, textWidth, themedStyles } from '../../../shared/ui';
import { bookingLine } from '../../../shared/wording/answers';
import { sourceOf } from '../../../shared/wording/citation';
import { caveatOf, headlineOf } from '../../../shared/wording/explain';
import { StatusChip } from '../StatusChip';

/** The date or the reason. That a test was never recorded says no more than "Due now" does. */
function lineOf({ status, appointment, deciding }: CheckView, today: Day, words: Words) {
  if (appointment) return bookingLine(appointment, today, words);
  const plain = status.reason === 'noRecord' && status.need === 'due';
  const why = plain ? undefined : headlineOf(status, today, words, Boolean(deciding));
  return [why, caveatOf(status, words)].filter(Boolean).join('. ').replace('.. ', '. ');
}

/** A check's name, status, date and source. */
export const CheckRow = memo(function CheckRow({
  view,
  first,
}: {
  view: CheckView;
  first: boolean;
}) {
  const words = useWords();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const guidance = useGuidance();
  const { check, status } = view;
  const line = lineOf(view, useToday(), words);
  const body = status.rule && sourceOf(status.rule, guidance).publisher.shortName;
  // Where the rule is not what decided, its body is not the source of what the row says.
  const ruled =
    status.need !== 'followed' &&
    status.purpose !== 'follow_up' &&
    !status.goals.includes('assessment');
  function open() {
    navigate('Check', { checkId: check.id });
    void usageCounts.count('check_opened');
  }
  return (
    <Tappable
      role="button"
      onPress={open}
      style={({ pressed }) => [styles.row, !first && styles.ruled, pressed && styles.pressed]}
    >
      <CheckIcon check={check} size={36} />
      <View style={styles.words}>
        <View style={styles.top}>
          <Text preset="smallStrong">{check.name}</Text>
          <StatusChip view={view} />
        </View>
        <Text preset="caption" tone="muted">
          {line ? <Text preset="caption">{line}</Text> : null}
          {body && (ruled || !line)
            ? `${line ? ' · ' : ''}${words.t('checks.source', { body })}`
            : null}
        </Text>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s + 2,
    minHeight: 56,
    paddingVertical: space.s - 2,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  pressed: { opacity: 0.6 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(180), gap: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
}));
