import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../services/places';
import { useStored } from '../../services/storage';
import type { Place } from '../../shared/content/schemas/places';
import { useWords } from '../../shared/i18n';
import { Announced, Button, Text, TextField } from '../../shared/ui';
import { Results } from './Results';
import { usePlaceSearch } from './usePlaceSearch';

type Props = {
  kinds: readonly Place['kind'][];
  /** Told what was typed, or nothing for a search by position. */
  onSearch: (query: string) => void;
};

export function PlaceSearch({ kinds, onSearch }: Props) {
  const { t } = useWords();
  const refused = useStored(({ settings }) => settings.locationRefused);
  const [query, setQuery] = useState('');
  const { places, problem, message, searchByText, searchHere } = usePlaceSearch(kinds);

  function submit() {
    Keyboard.dismiss();
    onSearch(query.length > MAX_QUERY_LENGTH ? '' : query.trim());
    void searchByText(query);
  }

  function locate() {
    onSearch('');
    void searchHere();
  }

  return (
    <>
      {!refused && (
        <>
          <Button icon={LocateFixed} label={t('nearby.useLocation')} onPress={locate} />
          <Text preset="small" tone="muted">
            {t('nearby.locationWhy')}
          </Text>
        </>
      )}
      {message && <Announced>{t(message)}</Announced>}
      <TextField
        label={t('nearby.query')}
        value={query}
        enterKeyHint="search"
        error={problem && t(`nearby.problems.${problem}`, { max: MAX_QUERY_LENGTH })}
        onChangeText={setQuery}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={t('nearby.search')} onPress={submit} />
      {places && <Results places={places} />}
    </>
  );
}
