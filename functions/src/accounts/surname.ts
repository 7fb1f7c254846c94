const COMPOUND_SURNAMES = (
  '欧阳 司马 上官 诸葛 东方 皇甫 尉迟 公孙 令狐 司徒 ' +
  '夏侯 慕容 宇文 长孙 端木 南宫 申屠 淳于 呼延 轩辕'
).split(' ');

/** Returns the part of a legal name that the other party may see. */
export function extractSurname(legalName: string): string {
  // A transliterated or romanized name has parts, and people go by the first.
  const [firstPart = '', ...otherParts] = legalName.split(/[· ]/);
  if (otherParts.length > 0) return firstPart;

  const compound = COMPOUND_SURNAMES.find(
    (surname) => legalName.startsWith(surname) && legalName !== surname,
  );
  const [firstCharacter = ''] = legalName;
  return compound ?? firstCharacter;
}
