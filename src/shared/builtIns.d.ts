// tsconfig.json keeps React Native's own `lib`, which names what Hermes has. This adds to it.

// For the `.web.ts` twins. Lint keeps the browser's globals out of the other files.
/// <reference lib="dom" />

// Hermes has this part of ES2023, and not `toSorted`, which the same `lib` would bring.
interface Array<T> {
  findLast(matches: (value: T, index: number) => unknown): T | undefined;
}
interface ReadonlyArray<T> {
  findLast(matches: (value: T, index: number) => unknown): T | undefined;
}
