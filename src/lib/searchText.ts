const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ]/g;
const TYPOGRAPHIC_QUOTES = /[“”„]/g;

/** Letters that Unicode decomposition leaves whole. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents and typographic quotes, which SQLite's own matching does not. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(TYPOGRAPHIC_QUOTES, '"')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

const MAX_SEARCH_TERM_COUNT = 10;

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
}
