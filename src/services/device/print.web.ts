import type { Handout } from '../../shared/handout';
import type { Printer } from './print';
import { layOut, MARGIN_MM } from './printLayout.web';

/** A sheet of Letter, which is shorter than A4, less a little for rounding. */
const ROOM_PX = (279.4 - 2 * MARGIN_MM - 2) * (96 / 25.4);

/** Sets the largest type that fits. If none does, the smallest is set closer, and may run on. One size is left as it is. */
function fit(page: HTMLElement, sizes: number[]): void {
  const fits = sizes.some((points) => {
    page.style.fontSize = `${points}pt`;
    return page.offsetHeight <= ROOM_PX;
  });
  page.classList.toggle('dense', !fits && sizes.length > 1);
}

function putOnPage(handout: Handout): HTMLElement {
  const { printout, pages } = layOut(handout);
  document.body.append(printout);
  for (const page of pages) fit(page, handout.typeSizes);
  return printout;
}

export const printer: Printer = {
  load(handout) {
    // It stays after printing, since a phone's browser may report the end before it has drawn.
    let printout: HTMLElement | undefined;
    const prepare = () => (printout ??= putOnPage(handout()));
    addEventListener('beforeprint', prepare);
    return () => {
      removeEventListener('beforeprint', prepare);
      printout?.remove();
    };
  },
  print: () => window.print(),
};
