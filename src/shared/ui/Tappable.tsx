// eslint-disable-next-line no-restricted-imports -- the one Pressable that all others go through
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { doubleTapDetector } from './doubleTap';
import { tapOf } from './platform';

const isDoubleTap = doubleTapDetector();

let lastY: number | undefined;

/** How far down the window the last press was. One by a key or a screen reader has no place. */
export const lastTapY = () => lastY;

type Props = Omit<PressableProps, 'onPress'> & { onPress: () => unknown };

/** Everything that can be tapped, so that a double tap anywhere is one action. */
export const Tappable = ({ onPress, ...rest }: Props) => (
  <Pressable
    {...rest}
    onPress={(event?: GestureResponderEvent) => {
      const tap = event && tapOf(event);
      if (tap && isDoubleTap(tap)) return;
      lastY = tap?.y;
      onPress();
    }}
  />
);
