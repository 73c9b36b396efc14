import { Text } from '../../../shared/ui';

/** In a route's English, “quoted words” are what a French site shows, so they are marked as French. */
export const markSiteWords = (text: string) =>
  text.split(/(“.*?”)/).map((part, index) =>
    part.startsWith('“') ? (
      <Text key={index} preset="smallStrong" language="fr">
        {part}
      </Text>
    ) : (
      part
    ),
  );
