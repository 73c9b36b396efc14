import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { now } from '../../services/device/clock';
import { savePerson, useGuidance, useProfile } from '../../services/plan';
import { AreaPicker } from '../../services/ui/AreaPicker';
import { areaOf } from '../../shared/access';
import type { Areas } from '../../shared/content/schemas/jurisdiction';
import { useWords } from '../../shared/i18n';
import { editProfile } from '../../shared/stored';
import { Button, Row, type ButtonKind } from '../../shared/ui';

function WithPicker({ children }: { children: (open: () => void, areas: Areas) => ReactNode }) {
  const { id, areas } = useGuidance();
  const { area } = useProfile();
  const [picking, setPicking] = useState(false);
  if (!areas) return null;
  return (
    <>
      {children(() => setPicking(true), areas)}
      {picking && (
        <AreaPicker
          jurisdiction={id}
          areas={areas}
          value={area ?? undefined}
          onPick={(code) => savePerson(editProfile({ area: code }, now()))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function ChooseAreaButton({ kind }: { kind: ButtonKind }) {
  const { t } = useWords();
  return (
    <WithPicker>
      {(open) => <Button kind={kind} icon={MapPin} label={t('where.chooseArea')} onPress={open} />}
    </WithPicker>
  );
}

export function AreaRow() {
  const area = areaOf(useProfile(), useGuidance());
  return (
    <WithPicker>
      {(open, { label, why }) => (
        <Row small title={label} detail={area?.name ?? why} onPress={open} />
      )}
    </WithPicker>
  );
}
