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

export function Heading({ level, focusOn, ...rest }: Props) {
  const ref = useRef<NativeText>(null);
  useEffect(() => (focusOn && ref.current ? focusText(ref.current) : undefined), [focusOn]);
  return (
    <Text ref={ref} role="heading" preset={PRESETS[level]} {...{ 'aria-level': level }} {...rest} />
  );
}
