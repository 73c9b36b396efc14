import { rootViews, type View } from './fabric';

/** What a person could see and reach in the tree. */

export type Role = 'button' | 'radio' | 'checkbox' | 'link' | 'tab' | 'textbox';

const isHidden = ({ props }: View) => props.display === 'none' || props.activityState === 0;

/** The views and all that they hold, less the covered screens and the other tabs. */
function within(views: View[], found: View[] = []): View[] {
  for (const view of views) {
    if (isHidden(view)) continue;
    found.push(view);
    within(view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children, found);
  }
  return found;
}

/** A dialog covers everything else. */
function inView(root = rootViews()): View[] {
  const views = within(root);
  const dialog = views.filter(({ type }) => /ModalHostView$/.test(type)).at(-1);
  return dialog ? within([dialog]) : views;
}

const wordsOf = ({ type, props, children }: View): string =>
  type === 'RCTRawText' ? String(props.text) : children.map(wordsOf).join('');

const textsOf = (views: View[]) => views.filter(({ type }) => type === 'RCTText').map(wordsOf);

export const textsIn = (root: View[]): string[] => textsOf(inView(root));

export const texts = (): string[] => textsIn(rootViews());

const roleOf = ({ type, props }: View) =>
  /TextInput/.test(type) ? 'textbox' : (props.role ?? props.accessibilityRole);

/** As a screen reader would say it. */
const nameOf = (view: View) =>
  String(view.props.accessibilityLabel ?? textsOf(within([view])).join(' '));

/** The control with that very name, or else the first whose name starts with it. */
export function control(role: Role, name: string): View | undefined {
  const views = inView().filter((view) => roleOf(view) === role);
  return (
    views.find((view) => nameOf(view) === name) ??
    views.find((view) => nameOf(view).startsWith(name))
  );
}
