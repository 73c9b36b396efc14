import { healthRegions } from '../../shared/content/regions';
import { useWords } from '../../shared/i18n';
import { sortedByName } from '../../shared/text/fold';
import { Picker } from '../../shared/ui';

type Props = { value: string | null; onPick: (code: string | null) => void; onClose: () => void };

export function HealthRegionPicker({ value, ...picker }: Props) {
  const { t } = useWords();
  const regions = sortedByName(healthRegions, ({ name }) => name).map(({ code, name, towns }) => ({
    value: code,
    label: name,
    hint: towns.join(', '),
  }));
  return (
    <Picker<string | null>
      {...picker}
      title={t('region.healthRegion')}
      searchLabel={t('region.searchRegions')}
      value={value ?? undefined}
      options={[...regions, { value: null, label: t('region.notSure') }]}
    />
  );
}
