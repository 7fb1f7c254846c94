import { maskPhones, normalizeText } from '@camelbell/domain';
import { toSimplified } from '../../places';

const ARROWS = /[-=]{0,8}>{1,8}|[→⇒⇨⟶⟹➔-➿⮕▶►👉🔜]+/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}★☆●◆■█•]/gu;
/** WeChat copies its own emoji as their names in brackets. */
const WECHAT_EMOJI =
  /\[(?:玫瑰|抱拳|握手|强|微笑|呲牙|红包|福|发|太阳|爱心|庆祝|烟花|爆竹|合十|OK)\]/g;
const LIST_MARKERS = /^\d(?:[、)]|\.(?!\d))/gm;

/** Folds the many spellings of a posting's punctuation, and removes its phone numbers. */
export function normalizePosting(text: string): string {
  // NFKC would fold a circled list marker into a digit of the number after it.
  const foldedText = normalizeText(text.replace(/[①-⑳]|\d\uFE0F?\u20E3/g, ' '));
  return maskPhones(toSimplified(foldedText))
    .replace(/\r\n?/g, '\n')
    .replace(ARROWS, '→')
    .replace(EMOJI, ' ')
    .replace(WECHAT_EMOJI, ' ')
    .replace(LIST_MARKERS, '')
    .replace(/[─━_]/g, '-')
    .replace(/〜/g, '~')
    .replace(/(今(?=明)|明(?=后))(.)两?天/g, '$1天-$2天')
    .replace(/\btonight\b/gi, 'today night')
    .replace(/\bthis (?=morning|afternoon|evening)/gi, 'today ')
    .replace(/[】\]]/g, ':')
    .replace(/[【[]/g, ' ')
    .replace(/[^\S\n]+/g, ' ');
}
