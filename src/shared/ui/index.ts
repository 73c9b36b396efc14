export { AfterFirstPaint, afterPaint, useAfterFirstPaint } from './AfterFirstPaint';
export { Button, type ButtonKind } from './Button';
export { CheckIcon } from './CheckIcon';
export { Checkbox, Radios } from './Choice';
export { DateInput } from './DateInput';
export { Confirm, ConfirmedButton, Dialog } from './Dialog';
export { Disclaimers } from './Disclaimers';
export { Heading } from './Heading';
export { AboveTabs, HomeBarRoom } from './HomeBarRoom';
export { Icon, type Glyph } from './Icon';
export { Beside, Card, Section, Stack, useCardStyles, Wrap } from './Layout';
export { Fact, List } from './Lists';
export { Loading } from './Loading';
export { Mark } from './Mark';
export { ErrorScreen } from './ErrorScreen';
export { Announced, FieldError, Notice } from './Notice';
export { NoticeBar } from './NoticeBar';
export { Path } from './Path';
export { Picker } from './Picker';
export { textWidth } from './platform';
export { ProgressBar } from './ProgressBar';
export { Disclosure, Row } from './Row';
export { Screen, ScreenNotices } from './Screen';
export { Attempts, Revealed, ScrollToTop } from './scrolling';
export { Chips, LANGUAGE_OPTIONS, Segments } from './ShortChoices';
export { BottomBar, TabBar } from './TabBar';
export { Tappable } from './Tappable';
export { Text } from './Text';
export { Field, TextField } from './TextField';
export {
  column,
  paddedColumn,
  prepareStyles,
  radius,
  space,
  themedStyles,
  ThemeProvider,
  useColors,
  type Tone,
} from './theme';
