import { createContext, memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { labelledCells, type Handout, type Line, type Section } from '../../shared/handout';
import type { Language } from '../../shared/i18n/languages';
import { Card, Heading, space, Stack, Text, themedStyles } from '../../shared/ui';
import { IncrementalList } from '../../shared/ui/IncrementalList';
import { textWidth } from '../../shared/ui/platform';

/** A handout's words may not be in the app's language. */
const HandoutLanguage = createContext<Language | undefined>(undefined);

/** A handout as one sheet, with each row of a table set out from top to bottom. */
export const HandoutView = memo(function HandoutView({ handout }: { handout: Handout }) {
  const { language, title, subtitle, pages } = handout;
  return (
    <HandoutLanguage value={language}>
      <Card>
        <Heading level={2} language={language}>
          {title}
        </Heading>
        <Text preset="small" tone="muted" language={language}>
          {subtitle}
        </Text>
        <IncrementalList key={language} first={6} step={4}>
          {pages
            .flat()
            .flatMap((section) => [<Title key="title">{section.title}</Title>, ...partsOf(section)])
            .map((part, index) => (
              <View key={index}>{part}</View>
            ))}
        </IncrementalList>
      </Card>
    </HandoutLanguage>
  );
});

function partsOf(section: Section): ReactNode[] {
  switch (section.kind) {
    case 'fields':
      // A line to fill in by hand is of no use on a screen.
      return section.fields.flatMap(({ label, value }) =>
        value ? <Labelled label={label} lines={[{ text: value, style: 'strong' }]} /> : [],
      );
    case 'entries':
      return section.entries.map(({ title, lines }, index) =>
        section.prose ? (
          <Titled title={title} first={index === 0}>
            <Labelled lines={lines} />
          </Titled>
        ) : (
          <Labelled label={title} lines={lines} />
        ),
      );
    case 'table':
      return section.rows.map((row, index) => (
        <Titled title={row.title} first={index === 0}>
          {labelledCells(row, section.columns).map(({ label, lines }, cell) => (
            <Labelled key={cell} label={label} lines={lines} />
          ))}
        </Titled>
      ));
    case 'text':
      return section.lines.map((line) => <Labelled lines={[line]} />);
  }
}

function Title({ children }: { children: string | undefined }) {
  const styles = useStyles();
  const language = use(HandoutLanguage);
  return (
    children && (
      <Heading level={3} tone="accent" language={language} style={styles.title}>
        {children}
      </Heading>
    )
  );
}

type TitledProps = { title: string; first: boolean; children: ReactNode };

function Titled({ title, first, children }: TitledProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={!first && styles.row}>
      <Text preset="strong" language={use(HandoutLanguage)}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** The lines stand beside their label, or under it when the text is large. */
function Labelled({ label, lines }: { label?: string; lines: Line[] }) {
  const styles = useStyles();
  const language = use(HandoutLanguage);
  return (
    <View style={styles.labelled}>
      {label && (
        <Text preset="caption" tone="muted" language={language} style={styles.label}>
          {label}
        </Text>
      )}
      <Stack gap="xs" style={styles.lines}>
        <IncrementalList first={10} step={10}>
          {lines.map(({ lead, text, style, language: own }, index) => (
            <Text
              key={index}
              selectable
              preset={style === 'strong' ? 'smallStrong' : 'small'}
              tone={style === 'quiet' ? 'muted' : 'text'}
              language={own ?? language}
            >
              {lead && (
                <Text preset="small" language={language}>
                  {lead}
                </Text>
              )}
              {text}
            </Text>
          ))}
        </IncrementalList>
      </Stack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  title: {
    marginTop: space.m,
    paddingBottom: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.accentMid,
  },
  row: { paddingTop: space.s, borderTopWidth: 1, borderColor: colors.line },
  labelled: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  label: { flexBasis: textWidth(96) },
  lines: { flexBasis: textWidth(190), flexGrow: 1, flexShrink: 1 },
}));
