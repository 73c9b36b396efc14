import { editProfile } from '../../shared/stored';
import { now } from '../device/clock';
import { savePerson, useGuidance, useProfile } from '../plan';
import { AreaPicker } from './AreaPicker';

/** Changes the area in which the person lives. Mount it to show it. */
export function HomeAreaPicker({ onClose }: { onClose: () => void }) {
  const { id, areas } = useGuidance();
  const { area } = useProfile();
  return (
    areas && (
      <AreaPicker
        jurisdiction={id}
        areas={areas}
        value={area ?? undefined}
        onPick={(code) => savePerson(editProfile({ area: code }, now()))}
        onClose={onClose}
      />
    )
  );
}
