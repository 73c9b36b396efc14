import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { now } from '../../services/clock';
import { useProfile } from '../../services/plan';
import { save } from '../../services/storage';
import { healthRegionOf } from '../../shared/content/regions';
import { useWords } from '../../shared/i18n';
import { editProfile } from '../../shared/stored/changes';
import { Button, Card, Row, type ButtonKind } from '../../shared/ui';
import { HealthRegionPicker } from '../onboarding';

function WithPicker({ children }: { children: (open: () => void) => ReactNode }) {
  const { healthRegion } = useProfile();
  const [picking, setPicking] = useState(false);
  return (
    <>
      {children(() => setPicking(true))}
      {picking && (
        <HealthRegionPicker
          value={healthRegion}
          onPick={(code) => save(editProfile({ healthRegion: code, updatedAt: now() }))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function ChooseRegionButton({ kind }: { kind: ButtonKind }) {
  const { t } = useWords();
  return (
    <WithPicker>
      {(open) => (
        <Button kind={kind} icon={MapPin} label={t('where.chooseRegion')} onPress={open} />
      )}
    </WithPicker>
  );
}

export function HealthRegionRow() {
  const { t } = useWords();
  const region = healthRegionOf(useProfile());
  return (
    <WithPicker>
      {(open) => (
        <Card kind="list">
          <Row
            first
            title={t('region.healthRegion')}
            detail={region?.name ?? t('where.noRegion')}
            onPress={open}
          />
        </Card>
      )}
    </WithPicker>
  );
}
