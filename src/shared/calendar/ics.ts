import { addDays } from '../dates';
import type { CalendarEvent } from './event';
import { endOf, MINUTE, startOf, type Instant } from './times';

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

/** Exchange and others read a time with no zone as UTC, so every time is given in UTC. */
const utc = (instant: Instant): string => digits(new Date(instant).toISOString());

/** In minutes, since a duration's day is not 24 hours when the clocks change. */
const duration = (ms: number): string => `${ms < 0 ? '-' : ''}PT${Math.abs(ms) / MINUTE}M`;

/** An iCalendar file of one event. `madeAt` is an ISO instant in UTC. */
export function icsOf(event: CalendarEvent, uid: string, madeAt: string): string {
  const { title, day, time, place, lines, alert } = event;
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Checkup Guide//Checkup Guide//EN',
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `DTSTAMP:${digits(madeAt)}`,
    ...(time
      ? [`DTSTART:${utc(startOf(event))}`, `DTEND:${utc(endOf(event))}`]
      : [
          `DTSTART;VALUE=DATE:${digits(day)}`,
          `DTEND;VALUE=DATE:${digits(addDays(day, 1))}`,
          'TRANSP:TRANSPARENT',
        ]),
    `SUMMARY:${escaped(title)}`,
    ...(place ? [`LOCATION:${escaped(place)}`] : []),
    ...(lines.length > 0 ? [`DESCRIPTION:${escaped(lines.join('\n'))}`] : []),
    'CLASS:PRIVATE',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(title)}`,
    `TRIGGER:${duration(alert - startOf(event))}`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
