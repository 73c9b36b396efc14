import { countsEndpoint } from './endpoint';

test('the counts endpoint is https, loopback or absent', () => {
  expect(countsEndpoint(undefined)).toBeNull();
  expect(countsEndpoint(' ')).toBeNull();
  expect(countsEndpoint('http://127.0.0.1:4812/counts')).toBe('http://127.0.0.1:4812/counts');
  expect(() => countsEndpoint('http://counts.example/')).toThrow(/must be an https address/);
  expect(() => countsEndpoint('counts')).toThrow(/must be an https address/);
});
