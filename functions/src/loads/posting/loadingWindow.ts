import type { LoadingWindow } from '@camelbell/domain';
import { DAY_MS, findWindowIssue, getChinaDayStart, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { DAY, resolveDay, SMALL_NUMBER } from './days';
import type { PostingScanner } from './scanner';
import { createPattern } from './scanner';
import type { HourRange } from './timesOfDay';
import { CLOCK, findPeriod, PERIOD, resolveClock } from './timesOfDay';

const WORKING_HOURS: HourRange = { startHour: 8, endHour: 18 };
const DEFAULT_WINDOW_HOURS = 4;
/** A window that is already open starts at least this long after now, to leave time to post. */
const LEAD_TIME_MS = 30 * MINUTE_MS;

const UNTIL = ' ?(?:[-~到至或、]{1,2}|或者|to|or) ?';
const PHRASE_PARTS = [
  'day',
  'period',
  'clock',
  'endDay',
  'endPeriod',
  'endClock',
  'deadline',
] as const;
type TimePhrase = Partial<Record<(typeof PHRASE_PARTS)[number], string>>;

/** The first hour of `8-10点` has no unit of its own. */
const START_CLOCK = `(?:${CLOCK}|${SMALL_NUMBER}(?=[-~到至]${CLOCK}))`;
/** 早 and 晚 alone are parts of many words, so they start a phrase only before a clock time. */
const PHRASE_START = `(?=${DAY}|${START_CLOCK}|[早晚]${START_CLOCK}|(?![早晚][^上晨]|[ap]m)${PERIOD})`;
const PHRASE_PATTERN = createPattern(
  PHRASE_START +
    `(?<day>${DAY})?(?: ?\\(${DAY}\\)| ?(?=[周星]|\\d+[号日月])${DAY})?` +
    `(?: ?(?<period>${PERIOD}))?(?:(?: at | )?(?<clock>${START_CLOCK}))?` +
    `(?:${UNTIL}(?=${DAY}|${PERIOD}|${CLOCK})` +
    `(?<endDay>${DAY})?(?: ?(?<endPeriod>${PERIOD}))?(?: ?(?<endClock>${CLOCK}))?)?` +
    '(?<deadline>[之以]?前)?',
);
const IMMEDIATE_PATTERN = createPattern(
  '(?:现在|马上|立即|立刻|随时)(?:就|都)?(?:可以?|能|要)?[装走]',
  '现装|随到随装',
  String.raw`\b(?:asap|(?:ready|load(?:ing)?) now)\b`,
);

type TimePurpose = 'loading' | 'other' | 'unknown';

/** The first cue that matches the text around a phrase decides whether it is the loading time. */
const PURPOSE_CUES: { purpose: TimePurpose; before?: RegExp; after?: RegExp }[] = [
  { purpose: 'loading', before: /(?:装[货车]?|[发提]货|用车)(?:时间|日期)[ :]*$/ },
  {
    purpose: 'loading',
    before: /\b(?:load(?:ing)?|pick ?up|ready)(?: on| at| date| time)?[ :]*$/i,
  },
  { purpose: 'other', before: /(?:卸[货车]?|到[货达]|送达|[收交]货|发布)(?:时间|日期)[ :]*$/ },
  {
    purpose: 'loading',
    after: /^(?:左右|准时|[就可能要]以?|到[^\s,。卸]{0,8})?(?:装|提货|发[货车]|走)/,
  },
  { purpose: 'other', after: /^(?:左右|必须|务必|[要能需])?(?:卸|送?到|送达)/ },
  { purpose: 'other', after: /^[^\s,。█装到发→-]{2,8}卸/ },
  {
    purpose: 'other',
    before:
      /(?:\b(?:deliver\w*|unload\w*|arriv\w+|drop\w*|eta|due)[^,.;\n]{0,30}|(?:^|[\s,])卸[货车]?|次日|隔天|第二天|昨天?|前天|上个?)[ :]*$/i,
  },
];

function getPurpose({ input, index, 0: phrase }: RegExpExecArray): TimePurpose {
  const cue = PURPOSE_CUES.find(
    ({ before, after }) =>
      before?.test(input.slice(0, index)) ?? after?.test(input.slice(index + phrase.length)),
  );
  return cue?.purpose ?? 'unknown';
}

/** A copied chat message starts with a line such as `老王 10:32`. */
function isChatTimestamp(match: RegExpExecArray): boolean {
  const endsFirstLine = match.input.indexOf('\n') === match.index + match[0].length;
  return endsFirstLine && /^[^今明后周]*:\d\d$/.test(match[0]) && getPurpose(match) === 'unknown';
}

/** Joins phrases such as 明天装 and 早上8点. Returns null if they conflict or there are none. */
function mergePhrases(matches: RegExpExecArray[]): TimePhrase | null {
  const phrase: TimePhrase = {};
  for (const part of PHRASE_PARTS) {
    const [value, ...otherValues] = new Set(
      matches.map(({ groups }) => groups?.[part]).filter(Boolean),
    );
    if (otherValues.length > 0) return null;
    phrase[part] = value;
  }
  return matches.length > 0 ? phrase : null;
}

function resolveHours(phrase: TimePhrase): HourRange {
  const period = findPeriod(phrase.period);
  const endPeriod = findPeriod(phrase.endPeriod);
  const startHour = phrase.clock
    ? resolveClock(phrase.clock, period)
    : (period ?? WORKING_HOURS).startHour;
  if (phrase.endClock) {
    const endHour = resolveClock(phrase.endClock, endPeriod);
    const laterHours = [endHour, endHour + 12, endHour + 24].filter((hour) => hour > startHour);
    return { startHour, endHour: phrase.endDay ? endHour : Math.min(...laterHours) };
  }
  if (phrase.endDay || endPeriod)
    return { startHour, endHour: (endPeriod ?? WORKING_HOURS).endHour };
  if (phrase.deadline && (phrase.clock || period)) {
    return { startHour: Math.min(WORKING_HOURS.startHour, startHour - 2), endHour: startHour };
  }
  const endHour = phrase.clock
    ? startHour + DEFAULT_WINDOW_HOURS
    : (period ?? WORKING_HOURS).endHour;
  return { startHour, endHour };
}

function getImmediateWindow(nowMs: number): LoadingWindow {
  const loadFrom = Math.ceil(nowMs / LEAD_TIME_MS + 1) * LEAD_TIME_MS;
  return { load_from: loadFrom, load_to: loadFrom + DEFAULT_WINDOW_HOURS * HOUR_MS };
}

function resolveWindow(phrase: TimePhrase, nowMs: number): LoadingWindow | null {
  const startDay = phrase.day ? resolveDay(phrase.day, nowMs) : getChinaDayStart(nowMs);
  const endDay = phrase.endDay ? resolveDay(phrase.endDay, nowMs) : startDay;
  const { startHour, endHour } = resolveHours(phrase);
  if (startDay === null || endDay === null || !Number.isFinite(startHour + endHour)) return null;

  const loadFrom = startDay + Math.round(startHour * HOUR_MS);
  const loadTo = endDay + Math.round(endHour * HOUR_MS);
  if (loadFrom > nowMs) return { load_from: loadFrom, load_to: loadTo };
  if (!phrase.day && phrase.period && startHour < 12 && (phrase.clock || loadTo <= nowMs)) {
    // A morning that has passed, with no day, is tomorrow's.
    return { load_from: loadFrom + DAY_MS, load_to: loadTo + DAY_MS };
  }
  // An exact time that has passed may belong to an old message, so it is not moved.
  if (phrase.clock && !phrase.endClock && !phrase.deadline) return null;
  const immediate = getImmediateWindow(nowMs);
  const isTodayAfterHours =
    !phrase.period &&
    !phrase.clock &&
    startDay === getChinaDayStart(nowMs) &&
    loadTo <= immediate.load_from;
  return isTodayAfterHours ? immediate : { ...immediate, load_to: loadTo };
}

/** Returns null unless the posting gives one loading time that a load may have. */
export function extractLoadingWindow(scanner: PostingScanner, nowMs: number): LoadingWindow | null {
  const matches = scanner.consumeAll(PHRASE_PATTERN);
  const candidates = matches.filter((match) => getPurpose(match) !== 'other');
  const phrase =
    mergePhrases(
      candidates.filter((match) => candidates.length === 1 || !isChatTimestamp(match)),
    ) ?? mergePhrases(matches.filter((match) => getPurpose(match) === 'loading'));
  const isImmediate = scanner.consumeAll(IMMEDIATE_PATTERN).length > 0;
  if (!phrase) return isImmediate ? getImmediateWindow(nowMs) : null;
  const window = resolveWindow(phrase, nowMs);
  return window && findWindowIssue(window, nowMs) === null ? window : null;
}
