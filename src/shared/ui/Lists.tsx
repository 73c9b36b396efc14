import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { space } from './theme';

type Props = { items: ReactNode[]; numbered?: boolean; small?: boolean };

export const List = ({ items, numbered, small }: Props) => (
  <Stack role="list" gap={small ? 'xs' : 's'}>
    {items.map((item, index) => (
      <View role="listitem" key={index} style={styles.item}>
        <Text preset={small ? 'smallStrong' : 'strong'} tone="accent" style={styles.marker}>
          {numbered ? `${index + 1}.` : '•'}
        </Text>
        <Text preset={small ? 'small' : 'body'}>{item}</Text>
      </View>
    ))}
  </Stack>
);

/** A line of small print that starts with what it is about. */
export const Fact = ({ label, children }: { label: string; children: ReactNode }) => (
  <Text preset="small">
    <Text preset="smallStrong">{label}</Text> {children}
  </Text>
);

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.s },
  marker: { flexShrink: 0, minWidth: space.l },
});
