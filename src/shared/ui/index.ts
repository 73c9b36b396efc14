export { Button, type ButtonKind } from './Button';
export { Checkbox, LANGUAGE_OPTIONS, Radios, Segments } from './Choice';
export { DateInput } from './DateInput';
export { Confirm } from './Dialog';
export { Heading } from './Heading';
export { Icon, type Glyph } from './Icon';
export { AfterFirstPaint, Beside, Card, Section, Stack, useCardStyles, Wrap } from './Layout';
export { Fact, List } from './Lists';
export { Mark } from './Mark';
export { Announced, FieldError, Notice } from './Notice';
export { Picker } from './Picker';
export { Disclosure, Row } from './Row';
export { Screen, ScrollToTop } from './Screen';
export { TabBar } from './TabBar';
export { Text } from './Text';
export { Field, TextField } from './TextField';
export {
  COLUMN_WIDTH,
  radius,
  space,
  themedStyles,
  ThemeProvider,
  useColors,
  type Tone,
} from './theme';
