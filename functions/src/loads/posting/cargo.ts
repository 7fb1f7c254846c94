import { NUMERAL } from './numerals';
import type { PostingScanner, TextRange } from './scanner';
import { createPattern, getMatchRange } from './scanner';

const CARGO_LABEL =
  /(?:货物(?:名称|类型|信息)?|货[名品源]?|品[名类]|物品|\b(?:cargo|goods|commodity)) ?:[ :█]*$|(?:货物名称|货名|品名) $/i;
const WORD_PATTERN = /(?:[A-Z]{1,4}\d{0,3})?[\u4E00-\u9FFF]+|[a-z]{2,}(?:[ -][a-z]+)*/gi;
const COUNT_PATTERN = createPattern(
  `[一两二三多1-3]装[一两二三多1-3]卸`,
  `${NUMERAL} ?(?:托盘|公里|千米|[件箱包袋托桶卷台辆个捆根只头套车批票度]|(?:km|pallets?|cartons?|boxes|bags?|trucks?)\\b)`,
);

const LEADING_WORDS =
  /^(?:装货|卸货|出发|发货|提货|[现还]?有货?|货物?[是为]|[急需要求找]+|装(?![修饰配载])|拉(?![链杆丝])|运(?![动费])|发(?![电动泡酵])|[卸送到去往的是共约]|整车|(?:of|with|need|have|load(?:ing)?) )+/i;
const TRAILING_WORDS =
  /(?:共计?|总重|重量?|大?约|大概|左右|[急需要求找用]+个?车?|[发送运拉]?[往到至去]|[发从的]|整车| (?:from|to|by|on|at|in|for|about|needs?))$/i;

/** Words about the deal, the truck or the contact. */
const NON_CARGO_WORDS = new RegExp(
  [
    '^(?:货物|货源|好货|车|体积|吨位|方数|长度|类型|备注|注意|[老小阿][王李张刘陈杨赵黄周吴]$)',
    '师傅|司机|老板|经理|先生|女士|小姐|[总生哥姐]$|电话|手机|联系|电联|来电|微信|私聊|同号|谢|大家|各位',
    '[价费付急求找谁吗了请勿你我]|现金|现结|月结|油卡|[含开发]票|含税|[面电可]议|[定订押]金|车[型长辆主队]',
    '[有空包派回]车|回程|回头|顺路|长期|大量|每天|天天|随时|时间|日期|地[址点]|目的|[起终]点|信息|高速|禁区',
    '[装卸][货车卸好]|[好就能可][装卸走]|[都均]可|可以|[都也]行|保底|每吨|更正|优先|不[限要用超压等]|以[上下]|附近|左右|或者|需要|零担|拼车|配货|绿通|全程|零下',
    String.raw`\b(?:call|contact|trucks?|need\w*|wanted|looking|urgent|price|negotiable|load\w*|pick ?up|deliver\w*|from|to|or|at|by|on|for|please|thanks|mr|ms|weight|volume|ready|required)\b`,
  ].join('|'),
  'i',
);
/** A Chinese compound ends in its head noun, so these endings cover most names of goods. */
const CARGO_ENDING =
  /(?:[货材料品件机器具柜箱桶瓶罐袋盒砖瓦管板纸布纱棉线缆绳丝网膜胶漆粉米面麦豆粮谷糖盐茶油水酒奶蛋肉鱼虾蟹鸡鸭猪牛羊果瓜菜椒葱姜蒜薯菇橙橘桔柑柚梨桃枣蕉莓萝苗草花卉木竹煤炭沙砂石灰泥土渣矿肥钢铁铜铝筋卷锭块粒片条架门窗床椅鞋衣胎池剂械浆革纺]|设备|家电|玻璃|陶瓷|卫浴|五金|服装|海鲜|水产|快递|尿素|葡萄|荔枝|萝卜|番茄|西红柿|[种瓜石橙橘桔柚鞋袜]子|空调|电视|电脑|沙发|轴承|托盘|钢结构|日化|化工|[动行托]车)$/;
/** Goods whose names NON_CARGO_WORDS or TRAILING_WORDS would reject. */
const EXCEPTIONAL_CARGO = /花生$|车厘子$|沙发$/;
const MAX_NAME_LENGTH = { chinese: 10, english: 30 };

export function hasCargoEnding(name: string): boolean {
  return CARGO_ENDING.test(name) || EXCEPTIONAL_CARGO.test(name);
}

function trimFillerWords(word: string): string {
  const name = word.replace(LEADING_WORDS, '');
  return EXCEPTIONAL_CARGO.test(name)
    ? name
    : name.replace(TRAILING_WORDS, '').replace(TRAILING_WORDS, '');
}

function isPlausibleName(name: string): boolean {
  const maxLength = /^[a-z -]+$/i.test(name) ? MAX_NAME_LENGTH.english : MAX_NAME_LENGTH.chinese;
  if (name.length > maxLength || (name.length < 2 && !/[煤沙砂纸盐糖酒鱼姜蒜]/.test(name)))
    return false;
  return EXCEPTIONAL_CARGO.test(name) || !NON_CARGO_WORDS.test(name);
}

function getGap(text: string, first: TextRange, second: TextRange): string {
  return text.slice(
    Math.min(first.endIndex, second.endIndex),
    Math.max(first.startIndex, second.startIndex),
  );
}

/**
 * Picks the cargo from the words that no other extractor consumed, so it must run last.
 * @param measureRanges where the posting states its weight and volume.
 */
export function extractCargoName(
  scanner: PostingScanner,
  measureRanges: TextRange[],
): string | null {
  scanner.consumeAll(COUNT_PATTERN);
  const text = scanner.remainingText;
  const candidates = [...text.matchAll(WORD_PATTERN)]
    .map((match) => ({ name: trimFillerWords(match[0]), range: getMatchRange(match) }))
    .filter(({ name }) => isPlausibleName(name))
    .map(({ name, range }) => ({
      name,
      isLabelled: CARGO_LABEL.test(text.slice(0, range.startIndex)),
      isBesideMeasure: measureRanges.some((measure) =>
        /^[ ,:/|()-]{0,3}$/.test(getGap(text, range, measure)),
      ),
      isBeforePhone: /^[ :]{0,2}\*{3}/.test(text.slice(range.endIndex)),
    }));
  const cargo =
    candidates.find(({ isLabelled }) => isLabelled) ??
    candidates.find(({ name, isBesideMeasure }) => hasCargoEnding(name) && isBesideMeasure) ??
    candidates.find(({ name }) => hasCargoEnding(name)) ??
    candidates.find(({ isBesideMeasure, isBeforePhone }) => isBesideMeasure && !isBeforePhone);
  return cargo?.name ?? null;
}
