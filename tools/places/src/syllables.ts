import type { SyllableRow } from '../../../functions/src/places/dataFormat';
import { groupBy } from '../../../functions/src/places/iterables';
import { getSyllables } from './naming';

/** Returns level 1 of GB 2312, the characters that an input method offers first. */
function listCommonCharacters(): string[] {
  const bytes: number[] = [];
  for (let leadByte = 0xb0; leadByte <= 0xd7; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++) bytes.push(leadByte, trailByte);
  }
  return new TextDecoder('gbk').decode(Uint8Array.from(bytes)).match(/\p{Script=Han}/gu) ?? [];
}

/** Groups the common characters and those of `names` by their toneless syllable. */
export function buildSyllableRows(names: string[]): SyllableRow[] {
  const characters = new Set([...listCommonCharacters(), ...names.join('')]);
  const groups = groupBy(characters, (character) => getSyllables(character).join(''));
  return [...groups].map(([syllable, homophones]) => [syllable, homophones.join('')]);
}
