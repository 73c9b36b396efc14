import { memo } from 'react';
import { View } from 'react-native';
import type { Entry, Section, Summary } from '../../shared/summary';
import { Card, Heading, radius, space, Stack, Text, themedStyles, Wrap } from '../../shared/ui';
import { IncrementalList } from '../../shared/ui/IncrementalList';
import type { Language } from '../../shared/i18n/languages';

/** The summary as a sheet to hand over. Its words may not be in the app's language. */
export const SummaryPage = memo(function SummaryPage({ summary }: { summary: Summary }) {
  const { language, title, subtitle, sections, disclaimer } = summary;
  const styles = useStyles();
  return (
    <Card gap="l">
      <Stack gap="xs">
        <Heading level={2} language={language}>
          {title}
        </Heading>
        <Text preset="small" tone="muted" language={language}>
          {subtitle}
        </Text>
      </Stack>
      <IncrementalList first={2} step={1}>
        {[
          ...sections.map((section) => (
            <Part key={section.id} section={section} language={language} />
          )),
          <View key="disclaimer" style={styles.disclaimer}>
            <Text preset="small" language={language}>
              {disclaimer}
            </Text>
          </View>,
        ]}
      </IncrementalList>
    </Card>
  );
});

function Part({ section, language }: { section: Section; language: Language }) {
  const styles = useStyles();
  const isAnswers = section.id === 'answers';
  const Shown = isAnswers ? Answer : Item;
  return (
    <Stack gap={isAnswers ? 'xs' : 'm'}>
      <View style={styles.ruled}>
        <Heading level={3} tone="accent" language={language}>
          {section.title}
        </Heading>
      </View>
      {section.entries.map((entry, index) => (
        <Shown key={index} {...entry} language={language} />
      ))}
    </Stack>
  );
}

type EntryProps = Entry & { language: Language };

function Answer({ title, tag, language }: EntryProps) {
  const styles = useStyles();
  return (
    <View style={styles.answer}>
      <Text preset="small" language={language}>
        {title}
      </Text>
      <Text preset="smallStrong" language={language} style={styles.given}>
        {tag}
      </Text>
    </View>
  );
}

function Item({ title, tag, lines, smallPrint = [], language }: EntryProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Wrap gap="xs" style={styles.apart}>
        <Text preset="smallStrong" language={language}>
          {title}
        </Text>
        {tag && (
          <View style={styles.tag}>
            <Text preset="captionStrong" language={language}>
              {tag}
            </Text>
          </View>
        )}
      </Wrap>
      {lines.map((line, index) => (
        <Text key={index} preset="small" language={language}>
          {line}
        </Text>
      ))}
      {smallPrint.map((line) => (
        <Text key={line} selectable preset="caption" tone="muted" language={language}>
          {line}
        </Text>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => {
  const tinted = { backgroundColor: colors.neutralSoft, borderRadius: radius.control };
  return {
    ruled: { paddingBottom: space.xs, borderBottomWidth: 2, borderColor: colors.accentMid },
    answer: { flexDirection: 'row', justifyContent: 'space-between', gap: space.m },
    given: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
    apart: { justifyContent: 'space-between' },
    tag: { ...tinted, maxWidth: '100%', paddingHorizontal: space.s, paddingVertical: 3 },
    disclaimer: { ...tinted, padding: space.m },
  };
});
