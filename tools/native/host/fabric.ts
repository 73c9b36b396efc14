import { soon } from './clock';
import { provide } from './engine';

/** Fabric's UI manager, as React's renderer calls it. It keeps the tree, and lays nothing out. */

type Props = Record<string, unknown>;
export type View = { tag: number; type: string; props: Props; children: View[]; fiber: unknown };

export const WINDOW = { width: 390, height: 844 };

let root: View[] = [];
let dispatch: (fiber: unknown, type: string, event: object) => void;

export const rootViews = (): View[] => root;

export const emit = (view: View, type: string, event: object): void =>
  dispatch(view.fiber, type, { ...event, target: view.tag });

/** The safe area's provider draws nothing until its native view has reported. */
const reportInsets = (provider: View) =>
  emit(provider, 'topInsetsChange', {
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    frame: { x: 0, y: 0, ...WINDOW },
  });

const clone = (view: View, changed: Props | null, children: View[]): View => ({
  ...view,
  props: { ...view.props, ...changed },
  children,
});

const ignore = () => undefined;

/** `onText` hears each text that is drawn, however briefly. */
export function installFabric(onText: (text: string) => void): void {
  provide({
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: {
      createNode(tag: number, type: string, _: number, props: Props | null, fiber: unknown) {
        const view: View = { tag, type, props: props ?? {}, children: [], fiber };
        if (type === 'RNCSafeAreaProvider') soon(() => reportInsets(view));
        if (type === 'RCTRawText') onText(String(view.props.text));
        return view;
      },
      cloneNodeWithNewProps: (view: View, props: Props) => clone(view, props, [...view.children]),
      cloneNodeWithNewChildren: (view: View) => clone(view, null, []),
      cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, props, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: View[], child: View) => set.push(child),
      completeRoot: (_: number, set: View[]) => (root = set),
      registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
      unstable_getCurrentEventPriority: ignore,
      setIsJSResponder: ignore,
      dispatchCommand: ignore,
      sendAccessibilityEvent: ignore,
    },
  });
}
