import { useColors } from './theme';

/** For every navigator. `Screen` draws its own header, which wraps when the text is large. */
export function useScreenOptions() {
  const page = { backgroundColor: useColors().page };
  return { headerShown: false, contentStyle: page, sceneStyle: page };
}
