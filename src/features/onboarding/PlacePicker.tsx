import { useMemo } from 'react';
import { countries, countryByCode, type Country } from '../../shared/content/countries';
import type { Listing } from '../../shared/content/guidance';
import { fallbackOf, inCountry } from '../../shared/content/jurisdictions';
import { countryNames } from '../../shared/content/placeNames';
import { useWords } from '../../shared/i18n';
import { searchOf, sortedByName } from '../../shared/wording/fold';
import { Picker } from '../../shared/ui';
import type { Language } from '../../shared/i18n/languages';

/** A country, one part of a country, or the international guidance. */
export type Picked = Country | Listing;

type Props = {
  title: string;
  jurisdictions: readonly Listing[];
  /** Lists this country's parts, in place of the countries. */
  partsOf?: string | null;
  /** The search finds nothing else. */
  onlyCountries?: boolean;
  value: Picked | undefined;
  onPick: (picked: Picked) => void;
  onClose: () => void;
};

type Place = { value: Picked; label: string; hint?: string; names: string[] };

function placesIn(all: readonly Listing[], language: Language) {
  const inOrder = (places: Place[]) => sortedByName(places, ({ label }) => label);
  const isPart = ({ country }: Listing) => inCountry(all, country).length > 1;
  const fallback = fallbackOf(all);
  const part = (value: Listing): Place => ({
    value,
    label: value.partName ?? value.name,
    hint: countryByCode(value.country)?.[language],
    names: [value.partName ?? value.name, ...value.otherNames],
  });
  const country = (value: Country): Place => ({
    value,
    label: value[language],
    names: [
      ...countryNames(value),
      ...inCountry(all, value.code).flatMap((own) => (isPart(own) ? [] : own.otherNames)),
    ],
  });
  return {
    countries: inOrder(countries.map(country)),
    parts: inOrder(all.filter(isPart).map(part)),
    international: {
      value: fallback,
      label: fallback.guidanceName,
      hint: fallback.offered?.hint,
      names: [fallback.guidanceName, ...fallback.otherNames],
    },
  };
}

/** Says why a place was found, when it was by another name: "Toronto" under Ontario. */
function withNameFound(place: Place, query: string): Place {
  const fitting = searchOf(place.names, (name) => [name])(query);
  if (fitting.includes(place.label)) return place;
  return { ...place, hint: [fitting[0], place.hint].filter(Boolean).join(' · ') };
}

/** Lists countries, or a country's parts. From either list, a search finds any place. */
export function PlacePicker({ jurisdictions, partsOf, onlyCountries, ...picker }: Props) {
  const { t, language } = useWords();
  const list = useMemo(() => {
    const { countries, parts, international } = placesIn(jurisdictions, language);
    const own = parts
      .filter(({ value }) => 'country' in value && value.country === partsOf)
      .map(({ hint, ...place }) => place);
    const everywhere = onlyCountries ? countries : [...countries, ...parts, international];
    const searchOwn = searchOf(own, ({ names }) => names);
    const searchAll = searchOf<Place>(everywhere, ({ names }) => names);
    function search(query: string) {
      const near = searchOwn(query);
      const found = near.length > 0 ? near : searchAll(query);
      return { options: found.map((place) => withNameFound(place, query)) };
    }
    return { options: partsOf ? own : countries, search };
  }, [jurisdictions, language, onlyCountries, partsOf]);
  const searchLabel = t(onlyCountries ? 'picker.searchCountries' : 'region.search');
  return <Picker<Picked> {...picker} {...list} searchLabel={searchLabel} />;
}
