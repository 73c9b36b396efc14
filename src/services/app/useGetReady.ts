import { useEffect } from 'react';
import { afterPaint, prepareStyles, useColors } from '../../shared/ui';
import { warmUp } from '../device/warmUp';
import { useView } from '../plan';

const nextFrame = () => new Promise<void>((done) => afterPaint(done));

async function loadPlaces(jurisdiction: string) {
  const { hasDirectory, loadDirectory } = await import('../places/directories');
  if (hasDirectory(jurisdiction)) await loadDirectory(jurisdiction);
}

/** After the first paint, and a part a frame, does what a first tap would otherwise wait for. */
export function useGetReady(loadScreens: () => Promise<unknown>): void {
  const colors = useColors();
  const jurisdiction = useView(({ plan }) => plan?.guidance.id);
  useEffect(() => {
    const parts = [
      loadScreens,
      () => prepareStyles(colors),
      warmUp,
      () => jurisdiction && loadPlaces(jurisdiction),
    ];
    let wanted = true;
    async function getReady() {
      for (const part of parts) {
        await nextFrame();
        if (wanted) await part();
      }
    }
    // Whatever fails here is asked for again by the screen that needs it, which says so.
    getReady().catch(() => undefined);
    return () => void (wanted = false);
  }, [loadScreens, colors, jurisdiction]);
}
