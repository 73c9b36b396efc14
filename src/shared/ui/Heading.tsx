import { useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';
import { focusText } from './platform';
import { Text, type Props as TextProps } from './Text';

const PRESETS = { 1: 'title', 2: 'heading', 3: 'strong' } as const;

type Props = TextProps & {
  level: keyof typeof PRESETS;
  /** Takes keyboard and screen reader focus whenever this changes to a truthy value. */
  focusOn?: unknown;
};

/** A screen that is just being shown starts at its title, whatever else on it has changed. */
let titleIsTakingFocus = false;

function takeFocus(text: NativeText, level: Props['level']) {
  if (level === 3 && titleIsTakingFocus) return undefined;
  if (level === 1) {
    titleIsTakingFocus = true;
    setTimeout(() => (titleIsTakingFocus = false));
  }
  return focusText(text);
}

export function Heading({ level, focusOn, ...rest }: Props) {
  const ref = useRef<NativeText>(null);
  useEffect(
    () => (focusOn && ref.current ? takeFocus(ref.current, level) : undefined),
    [focusOn, level],
  );
  return (
    <Text ref={ref} role="heading" preset={PRESETS[level]} {...{ 'aria-level': level }} {...rest} />
  );
}
