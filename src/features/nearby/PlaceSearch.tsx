import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { locate } from '../../services/location';
import {
  MAX_QUERY_LENGTH,
  QueryError,
  type PlaceResult,
  type PlacesProvider,
  type QueryProblem,
} from '../../services/places';
import { save, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { setSettings } from '../../shared/stored/changes';
import { Announced, Button, Text, TextField } from '../../shared/ui';
import { Results } from './Results';

type Outcome =
  | { places: PlaceResult[] }
  | { problem: QueryProblem }
  | { location: 'locating' | 'refused' | 'timedOut' };

type Props = {
  provider: PlacesProvider;
  /** Told what was typed, or nothing for a search by position. */
  onSearch: (query: string) => void;
};

export function PlaceSearch({ provider, onSearch }: Props) {
  const { t } = useWords();
  const refused = useStored(({ settings }) => settings.locationRefused);
  const [query, setQuery] = useState('');
  const [outcome, setOutcome] = useState<Outcome>();
  const searches = useRef(0);

  function searchByText() {
    searches.current++;
    Keyboard.dismiss();
    onSearch(query.length > MAX_QUERY_LENGTH ? '' : query.trim());
    try {
      setOutcome({ places: provider.searchByText(query) });
    } catch (error) {
      if (!(error instanceof QueryError)) throw error;
      setOutcome({ problem: error.problem });
    }
  }

  async function searchHere() {
    const search = ++searches.current;
    setOutcome({ location: 'locating' });
    const position = await locate();
    // Android would prompt again on every call, so the refusal is the app's to remember.
    if (position === 'refused') void save(setSettings({ locationRefused: true }));
    // A slow position must not replace the results of a search typed meanwhile.
    if (search !== searches.current) return;
    onSearch('');
    setOutcome(
      typeof position === 'string'
        ? { location: position }
        : { places: provider.search(position.lat, position.lon) },
    );
  }

  return (
    <>
      {!refused && (
        <>
          <Button icon={LocateFixed} label={t('nearby.useLocation')} onPress={searchHere} />
          <Text preset="small" tone="muted">
            {t('nearby.locationWhy')}
          </Text>
        </>
      )}
      {outcome && 'location' in outcome && <Announced>{t(`nearby.${outcome.location}`)}</Announced>}
      <TextField
        label={t('nearby.query')}
        value={query}
        enterKeyHint="search"
        error={
          outcome && 'problem' in outcome
            ? t(`nearby.problems.${outcome.problem}`, { max: MAX_QUERY_LENGTH })
            : ''
        }
        onChangeText={setQuery}
        onSubmitEditing={searchByText}
      />
      <Button kind="primary" label={t('nearby.search')} onPress={searchByText} />
      {outcome && 'places' in outcome && <Results places={outcome.places} />}
    </>
  );
}
