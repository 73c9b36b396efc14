import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../services/device/clock';
import { useGuidance, type CheckView } from '../../../services/plan';
import { usageCounts } from '../../../services/usage-counts';
import type { Day } from '../../../shared/dates';
import { useWords, type Words } from '../../../shared/i18n';
import {
  CheckIcon,
  Icon,
  space,
  Tappable,
  Text,
  textWidth,
  themedStyles,
} from '../../../shared/ui';
import { bookingLine } from '../../../shared/wording/answers';
import { sourceOf } from '../../../shared/wording/citation';
import { caveatOf, headlineOf } from '../../../shared/wording/explain';
import { chaseLine, waitLine } from '../../../shared/wording/steps';
import { StatusLine } from '../StatusChip';

const sentences = (first: string | undefined, second: string | undefined) =>
  first && second ? `${first.replace(/\.$/, '')}. ${second}` : (first ?? second);

/** The date or the reason. One that says no more than the status is left out. */
function lineOf({ status, appointment, deciding, errands }: CheckView, today: Day, words: Words) {
  const [{ wait, chasing }, second] = errands;
  const underWay = appointment
    ? bookingLine(appointment, today, words)
    : wait && (chasing ? chaseLine(errands[0], words) : waitLine(wait, words));
  // An assessment that is still to do is never hidden by a test that is under way.
  if (underWay)
    return second?.stage === 'toDo' ? sentences(underWay, caveatOf(status, words)) : underWay;
  const { reason, need, purpose, recommendedAtAge } = status;
  const plain =
    (reason === 'needsAnswer' && deciding) ||
    (reason === 'noRecord' &&
      (need === 'due' || (need === 'choice' && purpose === 'discuss' && !recommendedAtAge)));
  const why = plain ? undefined : headlineOf(status, today, words, Boolean(deciding));
  return sentences(why, caveatOf(status, words));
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
      <CheckIcon check={check} size={32} />
      <View style={styles.beside}>
        <View style={styles.words}>
          <Text preset="smallStrong">{check.name}</Text>
          <StatusLine view={view}>
            {[line, (!line || (ruled && !view.appointment && !view.errands[0].wait)) && body]
              .map((part) => (part ? ` · ${part}` : ''))
              .join('')}
          </StatusLine>
        </View>
        <View style={styles.chevron}>
          <Icon glyph={ChevronRight} size={18} />
        </View>
      </View>
    </Tappable>
  );
});

/** The glyph has blank sides, and a long name needs the room. */
const CHEVRON_BLANK = 6;

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    minHeight: 48,
    paddingVertical: space.xs,
    marginHorizontal: -CHEVRON_BLANK,
    paddingLeft: CHEVRON_BLANK,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  chevron: { marginLeft: -space.xs },
  pressed: { opacity: 0.6 },
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(180),
  },
  words: { flex: 1 },
}));
