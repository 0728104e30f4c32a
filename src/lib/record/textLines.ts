// Text cannot be measured before the print engine lays it out, so these functions predict its line
// breaks from upper bounds of glyph widths. The engine wraps the text itself, into no more lines.

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold?: boolean;
}

/** Widths in em that cover Helvetica and Roboto, with room for a wider system font. The first match applies. */
const GLYPH_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ ijlI.,:;'!|]/, 0.38],
  [/[frt()/-]/, 0.5],
  [/[mwMW@%]/, 1.02],
  [/[A-Z&#+<=>^~]/, 0.79],
  [/[!-~]/, 0.63],
  // The lowercase letters of Latin-1, without the ligature æ.
  [/[\u00df-\u00e5\u00e7-\u00ff]/, 0.64],
  // The rest of Latin, Greek and Cyrillic; then CJK, which is 1 em wide.
  [/[\u00a0-\u052f]/, 0.9],
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1.06],
];
/** Covers emoji and tabs. */
const OTHER_GLYPH_WIDTH = 1.4;
const BOLD_WIDTH_RATIO = 1.12;

const PARAGRAPH = /[^\n]*\n|[^\n]+/g;
const WORD_WITH_SPACES = /[^ ]+ *| +/g;
/** A flag, or a character with its marks, skin tone and joined characters. */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

function measureText(text: string): number {
  let width = 0;
  for (const character of text) {
    width += GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_GLYPH_WIDTH;
  }
  return width;
}

function splitParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function breakBeforeOverflow(width: number) {
    if (line === '' || lineWidth + width <= maxWidthEm) return;
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  for (const word of paragraph.match(WORD_WITH_SPACES) ?? []) {
    // White space at the end of a line hangs in the margin.
    const wordWidth = measureText(word.trimEnd());
    breakBeforeOverflow(wordWidth);
    const parts = wordWidth > maxWidthEm ? (word.match(GRAPHEME) ?? []) : [word];
    for (const part of parts) {
      if (parts.length > 1 && part.trim() !== '') breakBeforeOverflow(measureText(part));
      line += part;
      lineWidth += measureText(part);
    }
  }
  return [...lines, line];
}

/** The lines of `text` in a box of `width` CSS pixels. Joined, they give `text` again. */
export function splitLines(text: string, style: TextStyle, width: number): string[] {
  const maxWidthEm = width / style.fontSize / (style.isBold ? BOLD_WIDTH_RATIO : 1);
  return (text.match(PARAGRAPH) ?? []).flatMap((paragraph) =>
    splitParagraph(paragraph, maxWidthEm),
  );
}

export function measureHeight(text: string, style: TextStyle, width: number): number {
  return splitLines(text, style, width).length * style.lineHeight;
}
