/** Sizes in points, 72 to the inch, as expo-print takes them. */
export interface Paper {
  name: 'a4' | 'letter';
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

// The bottom margin is small because the unfilled part of the page lies above it.
const MARGINS = { top: 46, right: 44, bottom: 14, left: 44 };
const A4: Paper = { name: 'a4', width: 595, height: 842, margins: MARGINS };
const LETTER: Paper = { name: 'letter', width: 612, height: 792, margins: MARGINS };

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const PIXELS_PER_POINT = 96 / 72;
/** The rest of the height absorbs differences in scale and fonts between print engines. */
const PAGE_FILL_RATIO = 0.83;

export function getPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
}

/** The part of a page that the record fills, in CSS pixels. */
export function getContentSize({ width, height, margins }: Paper) {
  return {
    width: Math.floor((width - margins.left - margins.right) * PIXELS_PER_POINT),
    height: Math.floor(height * PAGE_FILL_RATIO * PIXELS_PER_POINT),
  };
}
