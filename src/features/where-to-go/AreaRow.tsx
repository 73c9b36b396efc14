import { useState } from 'react';
import { useGuidance, useProfile } from '../../services/plan';
import { HomeAreaPicker } from '../../services/ui/HomeAreaPicker';
import { areaOf } from '../../shared/access';
import { Row } from '../../shared/ui';

export function AreaRow() {
  const guidance = useGuidance();
  const area = areaOf(useProfile(), guidance);
  const [picking, setPicking] = useState(false);
  const { areas } = guidance;
  return (
    areas && (
      <>
        <Row
          small
          title={areas.label}
          detail={area?.name ?? areas.why}
          onPress={() => setPicking(true)}
        />
        {picking && <HomeAreaPicker onClose={() => setPicking(false)} />}
      </>
    )
  );
}
