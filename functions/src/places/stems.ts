/** A regular expression source for one ethnic group in the name of an autonomous area. */
export const ETHNIC_GROUP =
  '(?:(?:蒙古|哈萨克|维吾尔|柯尔克孜|塔吉克|锡伯)族?|' +
  '(?:[满回藏苗彝壮侗瑶白傣黎佤畲水土羌怒各]|布依|朝鲜|土家|哈尼|傈僳|拉祜|东乡|纳西|' +
  '景颇|达斡尔|仫佬|布朗|撒拉|毛南|仡佬|普米|保安|裕固|独龙)族)';

const DIVISION_SUFFIX =
  '族?自治[区州县旗]|群岛.*|行政委员会|(?<=神农架)林区|地区|新区|矿区|特区|[省市区县盟旗]';
const DIVISION_NAME = new RegExp(`^(.{2,}?)${ETHNIC_GROUP}*(?:${DIVISION_SUFFIX})$`);
const TOWNSHIP_NAME = new RegExp(`^(.{2,}?)${ETHNIC_GROUP}*(?:民族乡|镇|乡|街道|苏木|地区)$`);

/** Returns `name` without its suffix and ethnic groups. A two-character name stays whole. */
export function getDivisionStem(name: string): string {
  return DIVISION_NAME.exec(name)?.[1] ?? name;
}

/** The counterpart of `getDivisionStem` for townships. */
export function getTownshipStem(name: string): string {
  return TOWNSHIP_NAME.exec(name)?.[1] ?? name;
}

/** Returns lower-case letters only, with `ü` and its keyboard spelling `v` folded to `u`. */
export function toLatinKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replaceAll('v', 'u');
}
