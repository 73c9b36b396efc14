import startUp from '../../../src/shared/i18n/strings/en/startUp.json';
import { installTimers, runFor } from './clock';
import { catchUpWithPhones, nextTurn, provide, vm } from './engine';
import { installFabric } from './fabric';
import { fail, failures, watchForErrors } from './failures';
import { missing, nativeModules } from './modules';
import { texts } from './screen';
import type { Outcome } from './types';

/** Hermes takes two seconds to call a rejection unhandled. */
const LAST_WORDS_MS = 3000;

/** Takes the real time at which the bundle began to run. What it returns must be JSON. */
type Script = (launchedAt: number) => Promise<unknown>;

async function drive(script: Script, launchedAt: number): Promise<unknown> {
  // The bundle follows the host in one file, so by the next turn it has run.
  await nextTurn();
  const key = vm.RN$AppRegistry.getAppKeys().find((name) => name !== 'LogBox');
  if (!key) throw new Error('The bundle registered no app.');
  vm.RN$AppRegistry.runApplication(key, { rootTag: 1, initialProps: {}, fabric: true });
  const result = await script(launchedAt);
  await runFor(LAST_WORDS_MS);
  return result;
}

/** Sets up what the native side does before it loads a bundle, and later prints the outcome. */
export function start(script: Script): void {
  catchUpWithPhones();
  installTimers();
  watchForErrors();
  installFabric((text) => text === startUp.title && fail('The error screen was shown.'));
  provide({
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    nativeModuleProxy: nativeModules,
  });

  void drive(script, Date.now())
    .catch((error: unknown) => fail(error))
    .then((result) => {
      const outcome: Outcome = { result, failures, missing: [...missing], onScreen: texts() };
      vm.print(JSON.stringify(outcome));
    });
}
