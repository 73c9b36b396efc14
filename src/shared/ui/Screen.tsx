import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n';
import { Button } from './Button';
import { Heading } from './Heading';
import { Wrap } from './Layout';
import { column, space } from './theme';

const Scroll = createContext<RefObject<ScrollView | null> | null>(null);

/** Scrolls its screen to the top when `on` changes. A covered screen waits until it is shown. */
export function ScrollToTop({ on }: { on: unknown }) {
  const scroll = use(Scroll);
  const shown = useIsFocused();
  const last = useRef(on);
  useEffect(() => {
    if (!shown || last.current === on) return;
    last.current = on;
    scroll?.current?.scrollTo({ y: 0, animated: false });
  }, [on, shown, scroll]);
  return null;
}

type Props = {
  title: string;
  /** A tab or first screen, which has no Back button. */
  root?: boolean;
  /** Stands across from the Back button. */
  corner?: ReactNode;
  /** Stands above the title. */
  lead?: ReactNode;
  /** The main action, which stays in view and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, root, corner, lead, footer, children }: Props) {
  const scroll = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = footer ? space.l : bottom + space.xl;
  return (
    <Scroll value={scroll}>
      {!root && (
        <Wrap gap="none" style={[styles.column, styles.bar]}>
          <BackButton />
          {corner}
        </Wrap>
      )}
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.page, root && styles.root, { paddingBottom }]}
      >
        {lead}
        <Title>{title}</Title>
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.column, styles.footer, { marginBottom: bottom }]}>{footer}</View>
      )}
    </Scroll>
  );
}

const Title = ({ children }: { children: string }) => (
  <Heading level={1} focusOn={useIsFocused()}>
    {children}
  </Heading>
);

function BackButton() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    ...column,
    paddingHorizontal: space.l,
  },
  bar: { justifyContent: 'space-between' },
  page: { flexGrow: 1, gap: space.m, paddingTop: space.xs },
  root: { paddingTop: space.l },
  footer: { paddingVertical: space.m },
});
