import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../../shared/ui/navigation';

/**
 * Gives each screen an entry in the browser's history. The address holds only how deep the screen
 * is, which the library needs to step back over several entries. A path such as /check/lung would
 * put the person's answers in their history and in a server's log.
 */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getPathFromState: ({ index }) => location.pathname + (index ? `?step=${index}` : ''),
  getStateFromPath: () => undefined,
};
