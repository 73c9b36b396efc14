import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { useWords } from '../../shared/i18n';
import { groupOf, isUpToDate, type CheckStatus } from '../../shared/screening';
import { Icon, space, Text, useColors, type Glyph, type Tone } from '../../shared/ui';

/** An icon, the words' colour and the ground. */
const LOOKS = {
  follow_up: [Flag, 'attention', 'attentionSoft'],
  due_now: [BellRing, 'onAccent', 'accent'],
  due_soon: [CalendarClock, 'attention', 'attentionSoft'],
  discuss: [MessageCircle, 'talk', 'talkSoft'],
  later: [Clock, 'muted', 'neutralSoft'],
  not_recommended: [CircleMinus, 'muted', 'neutralSoft'],
  done: [Check, 'accent', 'accentSoft'],
  upToDate: [Check, 'accent', 'accentSoft'],
  booked: [CalendarCheck, 'accent', 'accentSoft'],
} satisfies Record<string, [Glyph, Tone, Tone]>;

function Chip({ look }: { look: keyof typeof LOOKS }) {
  const { t } = useWords();
  const [glyph, tone, ground] = LOOKS[look];
  return (
    <View style={[chip, { backgroundColor: useColors()[ground] }]}>
      <Icon glyph={glyph} tone={tone} size={15} />
      <Text preset="captionStrong" tone={tone}>
        {t(`chips.${look}`)}
      </Text>
    </View>
  );
}

/** The status as an icon, a word and a colour. A booking is added to it, and never changes it. */
export const StatusChips = ({ status, booked }: { status: CheckStatus; booked: boolean }) => (
  <>
    <Chip look={groupOf(status)} />
    {isUpToDate(status) && status.state !== 'done' && <Chip look="upToDate" />}
    {booked && <Chip look="booked" />}
  </>
);

const chip = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 5,
  maxWidth: '100%',
  paddingVertical: space.xs,
  paddingHorizontal: space.s + 1,
  borderRadius: space.l,
} as const;
