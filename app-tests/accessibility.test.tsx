import {
  control,
  emit,
  isIos,
  launch,
  LAVAL,
  openCheck,
  press,
  pressTab,
  wait,
} from './support/phone';
import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { guidanceFor } from '../src/shared/testing/guidance';

const TABS = ['My checks', 'Sources', 'Settings'];
const tab = (name) => control(name, isIos ? 'button' : 'tab');
const isText = (element) => element.type === 'Text';

/** iOS reads a paragraph in the language of its outermost text, whatever is set further in. */
function spokenIn(text) {
  let outer = text;
  for (let above = text; above; above = above.parent) if (isText(above)) outer = above;
  return outer.props.accessibilityLanguage;
}

describe('the tab bar', () => {
  beforeEach(() => launch(LAVAL));

  // iOS has no trait for a tab, so there each is a button.
  test('says which tab is selected, in a role that the platform reads', async () => {
    await pressTab('Sources');
    expect(TABS.map((name) => tab(name).props.accessibilityState.selected)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('has no width in percent, which Yoga would take from the whole screen', () => {
    for (const name of TABS) {
      expect(JSON.stringify(StyleSheet.flatten(tab(name).props.style))).not.toContain('%');
    }
  });
});

test('bars cap their text size, and the content does not', async () => {
  const capOf = (element) => within(element).getByText(/./).props.maxFontSizeMultiplier;
  await launch(LAVAL);
  const caps = [capOf(tab('Sources'))];
  await press(/^Breast screening/);
  caps.push(capOf(control('Back')), capOf(control('Rule and source')));
  await press('I had this check');
  caps.push(capOf(control('Save')));
  for (const cap of caps) expect(cap > 1 && cap <= 2).toBe(true);
  expect(screen.getByText('Date of the test').props.maxFontSizeMultiplier).toBeUndefined();
});

describe('text in another language', () => {
  test("a source's words and title are spoken in their own", async () => {
    await launch({ jurisdiction: 'fr', countryCode: 'FR', hasBreasts: 'yes' });
    await press(/^Breast screening/);
    await press('Rule and source');
    const { rules, sources } = guidanceFor('fr');
    const { sourceId } = rules.find(({ checkId }) => checkId === 'breast');
    const { title } = sources.find(({ id }) => id === sourceId);
    expect(spokenIn(screen.getAllByText(title.value, { exact: false })[0])).toBe('fr');
  });

  test('an English quote is spoken in English in the French app', async () => {
    await launch({ hasBreasts: 'yes' }, { settings: { language: 'fr' } });
    await press(/^Dépistage.*sein/);
    await press(/^Règle/);
    expect(new Set(screen.getAllByText(/^“.*”$/).map(spokenIn))).toEqual(new Set(['en']));
  });

  test('a French script is spoken in French in the English app', async () => {
    await openCheck('Breast screening', LAVAL, { settings: { callLanguage: 'fr' } });
    expect(spokenIn(screen.getByText(/^Bonjour/))).toBe('fr');
  });
});

describe('focus', () => {
  const focused = () =>
    AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([text]) => text.props.children);

  test("goes to a screen's title only once its native view has had time to mount", async () => {
    await launch(LAVAL);
    expect(focused()).toEqual([]);
    await wait(1000);
    await press(/^Breast screening/);
    expect(focused()).toEqual(['My checks']);
    await wait(1000);
    await press('Back');
    await wait(1000);
    expect(focused()).toEqual(['My checks', 'Breast screening', 'My checks']);
  });

  test("goes to a dialog's title, and never to a screen that was already left", async () => {
    await launch(LAVAL);
    await pressTab('Settings');
    await wait(1000);
    await press('Delete all my data');
    expect(focused()).toEqual(['Settings']);
    await wait(1000);
    expect(focused()).toEqual(['Settings', 'Delete all your data?']);
  });
});

describe('the keyboard', () => {
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };

  async function roomMadeBy(avoiding) {
    const view = () => avoiding.findByType('View');
    await act(() => view().props.onLayout({ nativeEvent: { layout }, persist: jest.fn() }));
    await emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates });
    return StyleSheet.flatten(view().props.style).paddingBottom;
  }

  test("does not cover a form's Save button", async () => {
    await openCheck('Breast screening');
    await press('I had this check');
    const page = screen.UNSAFE_getAllByType(KeyboardAvoidingView)[0];
    expect(within(page).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(await roomMadeBy(page)).toBe(300);
  });

  // Whether Android sends this event for a dialog's window can only be seen on a phone.
  test("does not cover a dialog's list, and the first tap on a row picks it", async () => {
    await launch();
    await press('Continue');
    await press(/^Elsewhere/, 'radio');
    const dialog = screen.UNSAFE_getByType(Modal);
    expect(await roomMadeBy(dialog.findByType(KeyboardAvoidingView))).toBe(300);
    expect(dialog.findByType('RCTScrollView').props.keyboardShouldPersistTaps).toBe('handled');
  });
});
