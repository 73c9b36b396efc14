import { addDays, daysBetween, twoDigits, type Day } from '../dates';
import type { CalendarEvent } from './event';

const HOUR = 60;
const DAY = 24 * HOUR;
const MORNING = 9 * HOUR;
const LINE_OCTETS = 75;

/** RFC 5545, 3.3.11. It allows no control character but the tab. */
const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, '\\n')
    .replace(/[^\t -~\u00a0-\uffff]/g, '');

const octetsOf = (character: string): number =>
  character.length > 1 ? 4 : character < '\u0080' ? 1 : character < '\u0800' ? 2 : 3;

/** RFC 5545, 3.1: by octets of UTF-8, and never within a character. */
function folded(line: string): string {
  let room = LINE_OCTETS;
  return Array.from(line, (character) => {
    room -= octetsOf(character);
    if (room >= 0) return character;
    room = LINE_OCTETS - 1 - octetsOf(character);
    return `\r\n ${character}`;
  }).join('');
}

const digits = (text: string) => text.replace(/[-:]|\.\d+/g, '');

/** With no zone, so that 9:30 stays 9:30 wherever the calendar is. */
const floating = (day: Day, minutes: number): string =>
  `${digits(addDays(day, Math.floor(minutes / DAY)))}T${twoDigits(Math.floor(minutes / HOUR) % 24)}${twoDigits(minutes % HOUR)}00`;

function trigger(minutesBefore: number): string {
  const minutes = Math.abs(minutesBefore);
  const [days, hours] = [Math.floor(minutes / DAY), Math.floor(minutes / HOUR) % 24];
  return `${minutesBefore > 0 ? '-' : ''}P${days}DT${hours}H${minutes % HOUR}M`;
}

/** An iCalendar file of one event. `madeAt` is an ISO instant in UTC. */
export function icsOf(event: CalendarEvent, uid: string, madeAt: string): string {
  const { title, day, time, place, lines, alertDays, alertHoursBefore } = event;
  const start = time ? Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) : 0;
  const alerts = [
    ...alertDays.map((morning) => daysBetween(morning, day) * DAY + start - MORNING),
    ...(alertHoursBefore ? [alertHoursBefore * HOUR] : []),
  ];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Checkup Guide//Checkup Guide//EN',
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `DTSTAMP:${digits(madeAt)}`,
    ...(time
      ? [`DTSTART:${floating(day, start)}`, `DTEND:${floating(day, start + HOUR)}`]
      : [
          `DTSTART;VALUE=DATE:${digits(day)}`,
          `DTEND;VALUE=DATE:${digits(addDays(day, 1))}`,
          'TRANSP:TRANSPARENT',
        ]),
    `SUMMARY:${escaped(title)}`,
    ...(place ? [`LOCATION:${escaped(place)}`] : []),
    ...(lines.length > 0 ? [`DESCRIPTION:${escaped(lines.join('\n'))}`] : []),
    'CLASS:PRIVATE',
    ...alerts.flatMap((minutes) => [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${escaped(title)}`,
      `TRIGGER:${trigger(minutes)}`,
      'END:VALARM',
    ]),
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
