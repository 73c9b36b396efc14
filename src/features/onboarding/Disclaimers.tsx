import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { build } from '../../shared/content/build';
import { useWords } from '../../shared/i18n';
import { Beside, Card, Icon, Text } from '../../shared/ui';

const POINTS = [
  ['advice', Stethoscope],
  ['symptoms', HeartPulse],
  ['independent', Landmark],
  ['private', Lock],
] as const;

export function Disclaimers() {
  const { t } = useWords();
  const counts = t(build.countsEndpoint ? 'disclaimers.counts' : 'disclaimers.noCounts');
  return (
    <Card gap="m">
      {POINTS.map(([point, glyph]) => (
        <Beside key={point} lead={<Icon glyph={glyph} />}>
          <Text preset="strong">{t(`disclaimers.${point}.title`)}</Text>
          <Text preset="small" tone="muted">
            {t(`disclaimers.${point}.text`)}
            {point === 'private' && ` ${counts}`}
          </Text>
        </Beside>
      ))}
    </Card>
  );
}
