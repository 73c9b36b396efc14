import type { Areas } from '../../shared/content/schemas/jurisdiction';
import { useWords } from '../../shared/i18n';
import { findAreas } from '../../shared/places';
import { sortedByName } from '../../shared/wording/fold';
import { Picker } from '../../shared/ui';
import { hasDirectory, useDirectory } from '../places/directories';

const MOST_TOWNS = 3;

type Props = {
  jurisdiction: string;
  areas: Areas;
  /** Null is "Not sure". */
  value: string | null | undefined;
  onPick: (code: string | null) => void;
  onClose: () => void;
};

/** Only a tap chooses: a search never does, even when one area is left. Mount it to show it. */
export function AreaPicker({ jurisdiction, areas, value, ...picker }: Props) {
  const { t } = useWords();
  const directory = useDirectory(jurisdiction);
  const notSure = { value: null, label: t('areas.notSure') };
  const all = sortedByName(areas.list, ({ name }) => name).map(({ code, name, towns }) => ({
    value: code,
    label: name,
    hint: towns.slice(0, MOST_TOWNS).join(', '),
  }));

  function search(query: string) {
    const loaded = typeof directory === 'object' ? directory : null;
    const { matches, doubt } = findAreas(query, areas.list, loaded);
    if (doubt === 'none' && !loaded && hasDirectory(jurisdiction)) {
      const message = t(directory === 'failed' ? 'areas.namesOnly' : 'common.loading');
      return { message, options: [...all, notSure] };
    }
    const found = matches.flatMap(({ code, towns }) =>
      all
        .filter((option) => option.value === code)
        .map((option) => ({
          ...option,
          hint: towns.slice(0, MOST_TOWNS).join(', ') || option.hint,
        })),
    );
    const others = all.filter((option) => !matches.some(({ code }) => code === option.value));
    return {
      message: doubt ? t(`areas.doubt.${doubt}`) : undefined,
      options: [...found, notSure],
      others: { title: t(found.length ? 'areas.others' : 'areas.all'), options: others },
    };
  }

  return (
    <Picker<string | null>
      {...picker}
      title={areas.label}
      searchLabel={t('areas.search')}
      value={value}
      options={[...all, notSure]}
      search={search}
    />
  );
}
