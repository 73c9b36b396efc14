import dayjs from 'dayjs';
import { addDays, addMonths } from '.';

test.each([
  ['day', addDays, [-366, -31, -1, 0, 1, 90, 1461]],
  ['month', addMonths, [-600, -13, -1, 0, 1, 6, 12, 120]],
])('adding a %s agrees with dayjs on every day around a leap year', (unit, add, amounts) => {
  const days = Array.from({ length: 460 }, (_, index) => dayjs('2027-12-01').add(index, 'day'));
  for (const amount of amounts) {
    expect(days.map((day) => add(day.format('YYYY-MM-DD'), amount))).toEqual(
      days.map((day) => day.add(amount, unit).format('YYYY-MM-DD')),
    );
  }
});
