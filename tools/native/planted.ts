import { readFileSync, writeFileSync } from 'node:fs';
import { messageOf } from '../command';
import { runUnderHermes, type Run } from './hermes';

/** Each way that an error can leave the app's code, and how to get a call to go that way. */
const PLANTS = {
  plantedInAScreen: (call: string) =>
    `RN$AppRegistry.registerComponent('CheckupGuide', () => ${call})`,
  plantedInATimer: (call: string) => `setTimeout(${call})`,
  plantedInAPromise: (call: string) => `Promise.resolve().then(${call})`,
};

/** Runs a copy of the bundle with calls to `toSorted` added, and names those that went unreported. */
export function unnoticedPlants(run: Run): string[] {
  const plants = Object.entries(PLANTS).map(([name, plant]) =>
    plant(`function ${name}() { return [2, 1].toSorted(); }`),
  );
  const bundle = `${run.bundle}.planted`;
  writeFileSync(bundle, [readFileSync(run.bundle, 'utf8'), ...plants].join('\n;'));
  let report = '';
  try {
    runUnderHermes({ ...run, bundle });
  } catch (error) {
    report = messageOf(error);
  }
  return Object.keys(PLANTS).filter((name) => !report.includes(`not a function\n    at ${name}`));
}
