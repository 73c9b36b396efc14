import { twoDigits } from './format';

const TIME = /^(\d{1,2})(?:\s*[:h.]?\s*(\d\d))?\s*(?:h|([ap])\.?\s*m?\.?)?$/i;

/** No clinic sees people before this hour, so "2:30" alone is not taken for the night. */
const EARLIEST_HOUR = 6;

/** A time as people type it ("14:30", "14 h 30", "2:30 pm", "9h") as `HH:mm`, or why it is not one. */
export function typedTime(typed: string): { time: string } | { problem: 'notATime' | 'whichHalf' } {
  const [, hours, minutes = '00', half] = TIME.exec(typed.normalize('NFKC').trim()) ?? [];
  const hour = Number(hours);
  if (!hours || Number(minutes) > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) {
    return { problem: 'notATime' };
  }
  if (!half && hour < EARLIEST_HOUR && !hours.startsWith('0')) return { problem: 'whichHalf' };
  const of24 = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return { time: `${twoDigits(of24)}:${minutes}` };
}
