import buildFile from './generated/build.json';
import type { BuildInfo } from './schemas/generated';

export const build: BuildInfo = buildFile;
