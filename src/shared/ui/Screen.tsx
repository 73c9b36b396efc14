import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../i18n';
import { Button } from './Button';
import { Heading } from './Heading';
import { HomeBarRoom } from './HomeBarRoom';
import { Wrap } from './Layout';
import { textWidth } from './platform';
import { Scroll } from './scrolling';
import { InBar, Text } from './Text';
import { column, space } from './theme';

/** What the app has to say on whichever screen is showing. It sits above the footer and covers nothing. */
export const ScreenNotices = createContext<ReactNode>(null);

type Props = {
  title: string;
  /** A tab or first screen, which has no Back button. */
  root?: boolean;
  /** Replaces what the Back button does. */
  onBack?: () => void;
  /** Stands across from the Back button, or from the title of a root screen. */
  corner?: ReactNode;
  /** What the screen is about, in a line above the title. */
  about?: string;
  /** Stands above that. */
  lead?: ReactNode;
  /** Stands before the title, on its line. */
  icon?: ReactNode;
  /** The main action, which stays in view and above the keyboard. */
  footer?: ReactNode;
  /** A full-width bar in the footer's place. */
  bar?: ReactNode;
  children: ReactNode;
};

export function Screen({
  title,
  about,
  root,
  onBack,
  corner,
  lead,
  icon,
  footer,
  bar,
  children,
}: Props) {
  const scroll = useRef<ScrollView>(null);
  const paddingBottom = (footer ?? bar) ? space.l : space.xl;
  return (
    <Scroll value={scroll}>
      {!root && (
        <InBar value>
          <Wrap gap="none" style={[styles.column, styles.apart]}>
            <BackButton onPress={onBack} />
            {corner}
          </Wrap>
        </InBar>
      )}
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.page, root && styles.root, { paddingBottom }]}
      >
        {lead}
        {about && (
          <Text preset="smallStrong" tone="accent" style={styles.about}>
            {about}
          </Text>
        )}
        <View style={styles.titleRow}>
          {icon}
          <Title beside={Boolean(icon)}>{title}</Title>
          {root && corner}
        </View>
        {children}
      </ScrollView>
      <InBar value>
        <Notices />
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        {bar ?? <HomeBarRoom />}
      </InBar>
    </Scroll>
  );
}

const Title = ({ beside, children }: { beside: boolean; children: string }) => (
  <Heading level={1} focusOn={useIsFocused()} style={[styles.title, beside && styles.beside]}>
    {children}
  </Heading>
);

function Notices() {
  const notices = use(ScreenNotices);
  return useIsFocused() && notices;
}

function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...column, paddingHorizontal: space.l },
  apart: { justifyContent: 'space-between' },
  page: { flexGrow: 1, gap: space.m, paddingTop: space.xs },
  root: { paddingTop: space.m },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  about: { marginBottom: -space.s - 2 },
  title: { flexGrow: 1 },
  beside: { flexBasis: textWidth(230) },
  footer: { paddingVertical: space.m },
});
