import { isIos } from './support/phone';
import { readdirSync } from 'node:fs';
import path from 'node:path';

// As one suite, these load React Native and the app once, which more than halves their time.
const otherPlatform = isIos ? '.android.' : '.ios.';
const files = readdirSync(__dirname).filter(
  (file) =>
    file.endsWith('.test.tsx') &&
    !file.includes(otherPlatform) &&
    file !== path.basename(__filename),
);

describe.each(files)('%s', (file) => void require(`./${file}`));
