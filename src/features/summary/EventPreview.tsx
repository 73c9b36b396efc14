import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Notes from 'lucide-react-native/icons/text-align-start';
import { clockAt, type CalendarEvent, type When } from '../../shared/calendar';
import { useWords } from '../../shared/i18n';
import { Beside, Card, Heading, Icon, Text, type Glyph } from '../../shared/ui';
import { bookingInWords } from '../../shared/wording/answers';

const Detail = ({ icon, lines }: { icon: Glyph; lines: string[] }) =>
  lines.length > 0 && (
    <Beside lead={<Icon glyph={icon} size={20} />}>
      {lines.map((line) => (
        <Text key={line} preset="small">
          {line}
        </Text>
      ))}
    </Beside>
  );

/** All that the calendar will get. */
export function EventPreview({ event }: { event: CalendarEvent }) {
  const words = useWords();
  const { t } = words;
  const { title, day, time, place, lines, alert } = event;
  const inWords = (when: When) => bookingInWords(when, words);
  const when = time ? inWords({ day, time }) : t('calendar.allDay', { date: words.date(day) });
  return (
    <Card kind="main" gap="m">
      <Heading level={2}>{title}</Heading>
      <Detail icon={Calendar} lines={[when]} />
      <Detail icon={MapPin} lines={place ? [place] : []} />
      <Detail icon={Notes} lines={lines} />
      <Detail icon={Bell} lines={[t('calendar.alert', { date: inWords(clockAt(alert)) })]} />
    </Card>
  );
}
