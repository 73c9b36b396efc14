import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each sheet that Chromium prints: its text with no spaces, and its smallest type in points. */
export async function printed(page, format) {
  const pdf = await getDocument({ data: new Uint8Array(await page.pdf({ format })) }).promise;
  const sheets = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const runs = items.filter(({ str }) => str.trim());
    sheets.push({
      text: unspaced(runs.map(({ str }) => str).join('')),
      // Chromium writes 10 points as 13.33 pixels, which reads back as 9.997.
      points: Math.round(10 * Math.min(...runs.map(({ height }) => height))) / 10,
    });
  }
  await pdf.destroy();
  return sheets;
}

/** A line can break anywhere, and a ligature is one glyph. */
export const unspaced = (text) => text.normalize('NFKC').replace(/\s/g, '');
