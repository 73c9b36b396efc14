import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../../shared/ui/navigation';

/** A phone has its own Back, and the app takes no deep links. */
export const linking: LinkingOptions<StackParams> | undefined = undefined;
