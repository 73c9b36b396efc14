import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useGuidance } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import { MAX_QUERY_LENGTH, type Spot } from '../../shared/places';
import { Announced, Button, Card, Row, Stack, Text, TextField } from '../../shared/ui';
import type { SpotSearch } from './useSpot';

/** Asks where to measure from, and offers towns where the answer leaves a doubt. */
export function SpotForm({ search }: { search: SpotSearch }) {
  const { t } = useWords();
  const { name } = useGuidance();
  const [query, setQuery] = useState('');
  const { error, message, refused } = search;
  const choices = error?.choices ?? [];
  const cause = error?.problem === 'wideCode' && choices.length ? 'villageCode' : error?.problem;
  const problem = cause && t(`nearby.problems.${cause}`, { max: MAX_QUERY_LENGTH, name });

  function submit() {
    Keyboard.dismiss();
    void search.searchByText(query);
  }

  return (
    <>
      {refused ? (
        <Button
          kind="link"
          icon={LocateFixed}
          label={t('nearby.retryLocation')}
          onPress={search.searchHere}
        />
      ) : (
        <Stack>
          <Button icon={LocateFixed} label={t('nearby.useLocation')} onPress={search.searchHere} />
          <Text preset="small" tone="muted">
            {t('nearby.locationWhy')}
          </Text>
        </Stack>
      )}
      {message && <Announced>{t(message)}</Announced>}
      <TextField
        label={t('nearby.query')}
        value={query}
        enterKeyHint="search"
        error={choices.length ? undefined : problem}
        onChangeText={setQuery}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={t('nearby.search')} onPress={submit} />
      {problem && choices.length > 0 && (
        <>
          <Announced preset="strong">{problem}</Announced>
          <Towns towns={choices} onChoose={search.choose} />
        </>
      )}
    </>
  );
}

/** Names the place that a search used, and offers its namesakes. */
export function SpotUsed({ search: { found, choose } }: { search: SpotSearch }) {
  const { t } = useWords();
  const areaName = useAreaName();
  if (!found) return null;
  const { spot, namesakes } = found;
  const area = areaName(spot.area);
  const place = area && area !== spot.name ? `${spot.name} (${area})` : spot.name;
  return (
    <>
      <Announced preset="heading">
        {!place ? t('nearby.nearYou') : spot.position ? t('nearby.near', { place }) : place}
      </Announced>
      {namesakes.length > 0 && (
        <Stack>
          <Text preset="small">{t('nearby.namesakes', { count: namesakes.length })}</Text>
          <Towns towns={namesakes} onChoose={choose} />
        </Stack>
      )}
    </>
  );
}

function Towns({ towns, onChoose }: { towns: Spot[]; onChoose: (town: Spot) => void }) {
  const areaName = useAreaName();
  return (
    <Card kind="list">
      {towns.map((town, index) => (
        <Row
          key={`${town.area} ${town.name}`}
          first={index === 0}
          title={town.name ?? ''}
          detail={[town.district, areaName(town.area)].filter(Boolean).join(', ')}
          onPress={() => onChoose(town)}
        />
      ))}
    </Card>
  );
}

function useAreaName() {
  const { areas } = useGuidance();
  return (code: string | null) => areas?.list.find((area) => area.code === code)?.name;
}
