/** Stands for removed text. It keeps the indexes of the rest and acts as a separator. */
export const BLANK = '\n';

const SURNAME =
  '(?:欧阳|司马|[王李张刘陈杨黄赵吴周徐孙马朱胡郭何林高罗郑梁谢宋唐许韩邓冯曹彭曾肖田董潘袁蔡蒋余于杜叶程' +
  '魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖石金韦贾夏付方邹熊白孟秦邱侯江尹薛闫雷龙黎史陶贺毛段郝顾龚邵万覃武钱戴严莫孔常汤])';
const HAN = '\\p{Script=Han}';
const TITLE = '(?:先生|女士|小姐|师傅|经理|老板|主任|老师)';
const LABEL_END = '\\s*:\\s*';

const MOBILE_NUMBER = '(?:\\+?86[ -]?)?1[3-9]\\d(?:[ -]?[\\d*]{4}){2}(?:[-转]\\d{3,4})?';
const LANDLINE_NUMBER = '\\(?0\\d{2,3}\\)?[ -]?\\d{7,8}';
const PHONE_NUMBER = `(?:${MOBILE_NUMBER}|${LANDLINE_NUMBER})(?!\\d)`;

const ID_NUMBER = '\\d{17}[\\dx]';
const POSTCODE = '(?<![\\w-])\\d{6}(?![\\w号室-])';

const CONTACT_PATTERN = new RegExp(
  [
    `(?:(?:收[货件]|发货|寄件|联系)人|姓名)(?:${LABEL_END})?(?:${HAN}{2,4}(?!${HAN}))?`,
    `(?:联系电话|联系方式|手机号码?|电话号码|邮政编码|邮编|(?:电话|手机|tel|phone)(?=[\\s:]*[\\d+(]))(?:${LABEL_END})?`,
    `(?:(?:[收发装卸送提][货件]|详细|联系)?地[址点]|[装卸]货地|目的地|所在地区|address)${LABEL_END}`,
    ID_NUMBER,
    // A name between a house number and a phone number, as in 101室李四138….
    `(?<=\\d[号室房楼栋]?)${SURNAME}${HAN}{1,2}(?=\\s?${PHONE_NUMBER})`,
    `${SURNAME}${TITLE}收?(?!${HAN})`,
    PHONE_NUMBER,
    POSTCODE,
  ].join('|'),
  'giu',
);

const PERSON_NAME = new RegExp(
  `^(?:[老小]${SURNAME}|${SURNAME}${HAN}{1,2}${TITLE}?)(?:收|\\(收\\))?$`,
  'u',
);
const PLACE_WORD_ENDING =
  /[路街道巷村镇乡庄屯区园苑厂场站港库仓店楼厦桥口湾城寨营湖塘岗岭坝沟铺堆门寺]$/;

/** Blanks phone and ID numbers, postcodes, form labels and the names that a label or title marks. */
export function blankContacts(text: string): string {
  return text.replace(CONTACT_PATTERN, (contact) => BLANK.repeat(contact.length));
}

export function isPersonName(word: string): boolean {
  return PERSON_NAME.test(word) && !PLACE_WORD_ENDING.test(word);
}
