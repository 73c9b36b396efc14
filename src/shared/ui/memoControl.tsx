import { memo, type ComponentType } from 'react';
import useLatestCallback from 'use-latest-callback';

/** `memo` for a control. A new `onPress` is the one that a tap calls, and is no reason to draw again. */
export function memoControl<Props extends { onPress: () => unknown }>(Inner: ComponentType<Props>) {
  const Memo = memo(Inner) as ComponentType<Props>;
  return function Control(props: Props) {
    return <Memo {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
