import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import type { CheckView } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import type { Need } from '../../shared/screening';
import { Icon, space, Text, useColors, type Glyph, type Tone } from '../../shared/ui';

/** An icon, the words' colour and the ground. */
const LOOKS = {
  follow_up: [Flag, 'attention', 'attentionSoft'],
  due: [BellRing, 'onAccent', 'accent'],
  assess: [Stethoscope, 'attention', 'attentionSoft'],
  soon: [CalendarClock, 'attention', 'attentionSoft'],
  waiting: [Hourglass, 'talk', 'talkSoft'],
  answer: [MessageCircle, 'attention', 'attentionSoft'],
  choice: [MessageCircle, 'talk', 'talkSoft'],
  followed: [Stethoscope, 'talk', 'talkSoft'],
  covered: [Check, 'accent', 'accentSoft'],
  later: [Clock, 'muted', 'neutralSoft'],
  none: [CircleMinus, 'muted', 'neutralSoft'],
  declined: [CircleMinus, 'muted', 'neutralSoft'],
  setAside: [CircleMinus, 'muted', 'neutralSoft'],
  booked: [CalendarCheck, 'accent', 'accentSoft'],
} satisfies Record<Need | 'declined' | 'setAside' | 'booked', [Glyph, Tone, Tone]>;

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

const stageLook = ({ stage, declined, declinedOn }: CheckView) =>
  stage === 'booked' || stage === 'waiting'
    ? stage
    : declinedOn
      ? 'declined'
      : declined
        ? 'setAside'
        : undefined;

/** For a row: what is under way, or else the need, as an icon and a word that the text runs on from. */
export function StatusLine({ view, children }: { view: CheckView; children: string }) {
  const { t } = useWords();
  const look = stageLook(view) ?? view.status.need;
  const [glyph, onGround, ground] = LOOKS[look];
  const tone = onGround === 'onAccent' ? ground : onGround;
  return (
    <View style={line}>
      <View style={{ paddingTop: 2 }}>
        <Icon glyph={glyph} tone={tone} size={15} />
      </View>
      <Text preset="caption" tone="muted" style={{ flexShrink: 1 }}>
        <Text preset="captionStrong" tone={tone}>
          {t(`chips.${look}`)}
        </Text>
        {children}
      </Text>
    </View>
  );
}

const line = { flexDirection: 'row', gap: space.xs } as const;

/** The status as an icon, a word and a colour. What is under way is added, and never changes it. */
export function StatusChips({ view }: { view: CheckView }) {
  const { need, state } = view.status;
  const looks = [
    need === 'covered' && state === 'later' && 'later',
    need,
    stageLook(view),
  ] as const;
  return [...new Set(looks)].map((look) => look && <Chip key={look} look={look} />);
}

const chip = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 5,
  maxWidth: '100%',
  paddingVertical: 2,
  paddingHorizontal: space.s,
  borderRadius: space.l,
} as const;
