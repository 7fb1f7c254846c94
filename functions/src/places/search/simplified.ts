import type * as OpenCC from 'opencc-js/t2cn';
import { createLazyGetter } from '../lazy';
import { getSyllablesByCharacter } from './lexicon';

const getConverter = createLazyGetter(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers the dictionary.
  const { Converter } = require('opencc-js/t2cn') as typeof OpenCC;
  return Converter({ from: 'tw', to: 'cn' });
});

function simplifyCharacter(character: string): string {
  // The syllable table holds the simplified characters, such as the 乾 of 乾县.
  if (getSyllablesByCharacter().has(character)) return character;
  const simplified = getConverter()(character);
  return simplified.length === character.length ? simplified : character;
}

/** Converts traditional characters one by one, so an index into the result is one into `text`. */
export function toSimplified(text: string): string {
  return text.replace(/\p{Script=Han}/gu, simplifyCharacter);
}
