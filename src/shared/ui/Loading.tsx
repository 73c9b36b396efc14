import { useEffect, useState } from 'react';
import english from '../i18n/strings/en/startUp.json';
import french from '../i18n/strings/fr/startUp.json';
import { Stack } from './Layout';
import { Text } from './Text';
import { paddedColumn } from './theme';

/** A usual wait is over before this, and shows nothing in between. */
const SLOW_MS = 1500;

/** Stands in for a file that is slow to come. That may be the strings, so it is in both languages. */
export function Loading() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    slow && (
      <Stack role="status" style={paddedColumn}>
        <Text language="en">{english.loading}</Text>
        <Text language="fr">{french.loading}</Text>
      </Stack>
    )
  );
}
