import { SaxesParser } from 'saxes';

/** The box is in points, from the top left of the page. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Parses the output of `pdftotext -bbox-layout`, and returns its lines in reading order. */
export function parseTextLines(xml: string): TextLine[] {
  const lines: TextLine[] = [];
  let words: string[] = [];
  const parser = new SaxesParser();

  // Poppler passes control characters through, which XML forbids. Parsing continues after them.
  parser.on('error', () => {});
  parser.on('opentag', ({ name }) => {
    if (name === 'line') words = [];
  });
  parser.on('text', (text) => {
    if (text.trim()) words.push(text);
  });
  parser.on('closetag', ({ name, attributes: { xMin, yMin, xMax, yMax } }) => {
    if (name !== 'line') return;
    const [x, y] = [Number(xMin), Number(yMin)];
    lines.push({ text: words.join(' '), x, y, width: Number(xMax) - x, height: Number(yMax) - y });
  });

  parser.write(xml).close();
  return lines;
}
