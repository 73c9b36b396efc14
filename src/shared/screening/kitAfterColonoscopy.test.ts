import { statusOf } from '../testing/guidance';
import { recordOf } from '../testing/people';

const kit = (day, result = 'normal') => recordOf('colorectal', 'fit', day, { result });
const scope = (day) => recordOf('colorectal', 'colonoscopy', day);

test.each([
  ['a kit that is late is due', [kit('2024-06'), scope('2025-03')], 'due dated 2026-06-01'],
  ['a kit keeps its own date', [kit('2026-06'), scope('2026-09')], 'covered dated 2028-06-01'],
  [
    'the positive kit that led to it is not due again',
    [kit('2026-03', 'abnormal'), scope('2026-05')],
    'choice noInterval',
  ],
  [
    'the next is, two years after that one',
    [kit('2025-01', 'abnormal'), scope('2025-03')],
    'due noRecord',
  ],
])('after a colonoscopy in Wales, %s', (_, records, expected) => {
  const { need, reason, nextDue } = statusOf(
    'colorectal',
    { jurisdiction: 'gb-wls', age: 62 },
    records,
  );
  expect([need, reason, nextDue].join(' ').trim()).toBe(expected);
});
