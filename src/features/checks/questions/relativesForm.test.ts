import { relativesProblems, relativesValues, toRelatives } from './relativesForm';

const entered = (values) => ({ ...relativesValues(undefined), count: 1, ...values });

test('nothing is preselected, and only breast cancer asks whether it was unusual', () => {
  const open = (cancer) => relativesProblems(relativesValues(undefined), cancer);
  expect(open('colorectal')).toEqual({ count: 'unanswered', age: 'notAnAge' });
  expect(open('breast').unusual).toBe('unanswered');
});

test.each([
  [{ age: ' vers 48 ans' }, 48],
  [{ age: '70', ageUnknown: true }, null],
])('%j is an age of %s, and reopens so', (values, youngestAge) => {
  expect(relativesProblems(entered(values), 'colorectal')).toEqual({});
  const relatives = { count: 1, youngestAge, unusual: false };
  expect(toRelatives(entered(values))).toEqual(relatives);
  expect(toRelatives(relativesValues(relatives))).toEqual(relatives);
});

test.each(['1998', '-1', '48.5', 'young'])('%j is not an age', (age) =>
  expect(relativesProblems(entered({ age }), 'colorectal')).toEqual({ age: 'notAnAge' }),
);
