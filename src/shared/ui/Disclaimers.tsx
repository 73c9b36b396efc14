import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { build } from '../content/build';
import { useWords } from '../i18n';
import { Icon } from './Icon';
import { Beside, Card } from './Layout';
import { Text } from './Text';

const POINTS = [
  ['advice', Stethoscope],
  ['symptoms', HeartPulse],
  ['independent', Landmark],
  ['private', Lock],
] as const;

export function Disclaimers() {
  const { t } = useWords();
  return (
    <Card gap="m">
      {POINTS.map(([point, glyph]) => (
        <Beside key={point} lead={<Icon glyph={glyph} />}>
          <Text preset="small" tone="muted">
            <Text preset="smallStrong">{t(`disclaimers.${point}.title`)}</Text>{' '}
            {t(`disclaimers.${point}.text`)}
            {point === 'private' && build.countsEndpoint && ` ${t('disclaimers.counts')}`}
          </Text>
        </Beside>
      ))}
    </Card>
  );
}
