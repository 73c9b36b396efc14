import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../shared/navigation';

/**
 * Gives each screen an entry in the browser's history, all at one address. A path such as
 * /check/lung would put the person's answers in their history and in a server's log.
 */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};
