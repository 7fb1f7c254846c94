/** Zero-width and bidirectional marks, which contact lists and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const GROUP_SEPARATORS = /[\s\-\u2010-\u2015\u2212.。·•・‧∙]/g;

/** Folds full-width characters, drops invisible ones and trims. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Normalizes an identifier that people type in groups, such as a plate or a card number. */
export function normalizeIdentifier(text: string): string {
  return normalizeText(text).replace(GROUP_SEPARATORS, '').toUpperCase();
}
