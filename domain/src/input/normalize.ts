/** Zero-width and bidirectional marks, which contact lists and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Variation selectors, and the combining keycap that turns a digit into an emoji. */
const PRESENTATION_MARKS = /[\uFE00-\uFE0F]|\u20E3/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Includes the apostrophe with which spreadsheets mark a long number as text. */
const GROUP_SEPARATORS = /[\s\-_.。·•・‧∙⋅●'‘’"“”]/g;

/** Folds full-width characters and dashes, drops invisible characters and trims. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PRESENTATION_MARKS, '')
    .replace(DASHES, '-')
    .trim();
}

/** Normalizes an identifier that people type in groups, such as a plate or a card number. */
export function normalizeIdentifier(text: string): string {
  return normalizeText(text).replace(GROUP_SEPARATORS, '').toUpperCase();
}
