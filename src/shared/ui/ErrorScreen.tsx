import { ScrollView } from 'react-native';
import english from '../i18n/strings/en/startUp.json';
import french from '../i18n/strings/fr/startUp.json';
import { Button } from './Button';
import { Heading } from './Heading';
import { HomeBarRoom } from './HomeBarRoom';
import { Text } from './Text';
import { paddedColumn } from './theme';

type Props = { kind: 'crashed' | 'notLoaded'; onRetry: () => void };

/** Stands in for the whole app. It is in both languages, since the strings may be what failed. */
export const ErrorScreen = ({ kind, onRetry }: Props) => (
  <ScrollView contentContainerStyle={paddedColumn}>
    <Heading level={1} language="en" focusOn>
      {english.title}
    </Heading>
    <Text language="en">{english[kind]}</Text>
    <Heading level={2} preset="title" language="fr">
      {french.title}
    </Heading>
    <Text language="fr">{french[kind]}</Text>
    <Button kind="primary" label={`${english.retry} · ${french.retry}`} onPress={onRetry} />
    <HomeBarRoom />
  </ScrollView>
);
