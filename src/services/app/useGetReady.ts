import { useEffect } from 'react';
import { afterPaint, prepareStyles, useColors } from '../../shared/ui';
import { warmUp } from '../device/warmUp';

/** After the first paint, does what a first tap would otherwise wait for. */
export function useGetReady(loadScreens: () => Promise<unknown>): void {
  const colors = useColors();
  useEffect(() => {
    async function getReady() {
      await loadScreens();
      prepareStyles(colors);
      warmUp();
    }
    return afterPaint(() => void getReady());
  }, [loadScreens, colors]);
}
