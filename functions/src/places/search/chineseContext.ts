import type { Enclosure, Mention } from './mention';

const LOOKAHEAD_LENGTH = 18;
const HAN_CHARACTER = /\p{Script=Han}/u;
/** Words that introduce a place in prose. */
export const PLACE_CUE = /(?:[在是到至从往去发送寄于於址地装卸回]|中国)$/;
/** In 上海大众仪征分公司 the branch's place is the one that counts. */
const BRANCH_SUFFIX = /^(?:分公司|分厂|分店|分行|支行|办事处|分拨|基地|工厂|仓|店$)/;

const ENCLOSURE_PATTERNS: [Enclosure, RegExp][] = [
  ['road', /^[东西南北中]?[一二三四五六七八九十]?(?:[公支]?路|大街|街(?!道)|大?道|巷|弄|胡同)/],
  ['estate', /^(?:花园|花苑|公寓|小区|大厦|大楼|广场|家园|新村|山庄|公馆|名[苑邸城]|[苑府湾里])/],
  ['estate', /^(?:大?[酒饭]店|宾馆|银行|商会|社区|新?城(?![东西南北区郊关内])|[村镇乡]|街道)/],
  ['estate', /^(?:啤酒|拉面|小吃|烤鸭|火锅|米粉|石(?!材|\p{Script=Han}{2}))/u],
  [
    'landmark',
    /^(?:国际)?(?:机场|(?:火车|高铁|汽车)?[东西南北]?站|港(?!口镇)|码头|大学|学院|大桥|农场)/,
  ],
];
const COMPANY_NAME_REST = /^[\p{Script=Han}()]{0,12}?(?:公司|集团|工厂|分厂|分店|办事处)/u;
/** A company's name ends before these, so a company after them does not enclose the mention. */
const ADDRESS_WORD = /[区县镇乡村路街道号]/;

type MentionContext = Pick<Mention, 'startsAtBoundary' | 'endsAtBoundary' | 'enclosure'>;

function findEnclosure(followingText: string, hasSuffix: boolean): Enclosure | null {
  const enclosure = ENCLOSURE_PATTERNS.find(([, pattern]) => pattern.test(followingText))?.[0];
  if (enclosure && !hasSuffix) return enclosure;
  const companyName = COMPANY_NAME_REST.exec(followingText)?.[0];
  return companyName && !ADDRESS_WORD.test(companyName) ? 'company' : null;
}

function isStartBoundary(text: string, start: number): boolean {
  const precedingText = text.slice(Math.max(0, start - 3), start);
  // Forms repeat a municipality as its own province: 上海上海浦东.
  const isRepeat = precedingText.replace(/[省市]$/, '').endsWith(text.slice(start, start + 2));
  return isRepeat || !HAN_CHARACTER.test(precedingText.slice(-1)) || PLACE_CUE.test(precedingText);
}

/** Describes the text around the span from `start` to `end`. */
export function readChineseContext(
  text: string,
  start: number,
  end: number,
  hasSuffix: boolean,
): MentionContext {
  const followingText = text.slice(end, end + LOOKAHEAD_LENGTH);
  if (BRANCH_SUFFIX.test(followingText)) {
    return { startsAtBoundary: true, endsAtBoundary: false, enclosure: 'landmark' };
  }
  return {
    startsAtBoundary: isStartBoundary(text, start),
    endsAtBoundary: !HAN_CHARACTER.test(followingText.charAt(0)),
    enclosure: findEnclosure(followingText, hasSuffix),
  };
}
