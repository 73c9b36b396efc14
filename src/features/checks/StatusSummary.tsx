import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { useToday } from '../../services/clock';
import { useProfile } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import { Icon, space, Text, themedStyles, Wrap, type Glyph, type Tone } from '../../shared/ui';
import { useProgress } from '../where-to-go';
import { explain } from './explain';
import { groupOf, type Group } from './groups';

const LOOKS: Record<Group, [Glyph, Tone]> = {
  follow_up: [Flag, 'attention'],
  due_now: [BellRing, 'onAccent'],
  due_soon: [CalendarClock, 'accent'],
  discuss: [MessageCircle, 'talk'],
  later: [Clock, 'muted'],
  not_recommended: [CircleMinus, 'muted'],
};

/** The status chip, with why. */
export function StatusSummary({ status }: { status: CheckStatus }) {
  const words = useWords();
  const styles = useStyles();
  const { headline, notes } = explain(status, useProfile(), useToday(), words);
  const excluded = useProgress(status.checkId).exclusion === 'history';
  const group = groupOf(status);
  const [glyph, tone] = LOOKS[group];
  return (
    <>
      <Wrap gap="xs">
        <View style={[styles.chip, styles[group]]}>
          <Icon glyph={glyph} tone={tone} size={16} />
          <Text preset="smallStrong" tone={tone}>
            {words.t(`chips.${group}`)}
          </Text>
        </View>
        <Text preset={status.nextDue ? 'smallStrong' : 'small'}>{headline}</Text>
      </Wrap>
      {[...notes, ...(excluded ? [words.t('why.excluded')] : [])].map((note) => (
        <Text key={note} preset="small" tone="muted">
          {note}
        </Text>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: space.s + 2,
    borderRadius: space.l,
  },
  follow_up: { backgroundColor: colors.attentionSoft },
  due_now: { backgroundColor: colors.accent },
  due_soon: { backgroundColor: colors.accentSoft },
  discuss: { backgroundColor: colors.talkSoft },
  later: { backgroundColor: colors.neutralSoft },
  not_recommended: { backgroundColor: colors.neutralSoft },
}));
