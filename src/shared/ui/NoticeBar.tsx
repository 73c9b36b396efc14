import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { column, MIN_TARGET, space, themedStyles } from './theme';

type Props = {
  tone?: 'accent' | 'error';
  onClose: () => void;
  children: ReactNode;
  /** Under the rest, at full width. */ actions?: ReactNode;
};

/** Something that the app says at the foot of the screen, until it is closed. */
export function NoticeBar({ tone = 'accent', onClose, children, actions }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View style={styles[tone]}>
      <View style={styles.row}>
        <View style={styles.words}>{children}</View>
        <Tappable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        >
          <Icon glyph={X} tone={tone} />
        </Tappable>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  accent: { backgroundColor: colors.accentSoft, borderTopWidth: 2, borderColor: colors.accent },
  error: { backgroundColor: colors.errorSoft, borderTopWidth: 2, borderColor: colors.error },
  row: { ...column, flexDirection: 'row', alignItems: 'center', paddingLeft: space.l },
  words: { flex: 1, paddingVertical: space.xs },
  close: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  actions: { ...column, paddingHorizontal: space.l, paddingBottom: space.m },
}));
