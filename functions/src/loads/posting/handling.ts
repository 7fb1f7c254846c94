import type { HandlingTag } from '@camelbell/domain';
import { HANDLING_TAGS } from '@camelbell/domain';
import type { PostingScanner } from './scanner';
import { createPattern } from './scanner';

const TAG_WORDS: Record<HandlingTag, string> = {
  tarpaulin: String.raw`[雨篷蓬苫]布|防雨|怕[雨淋湿]|\btarp(?:aulin)?s?\b`,
  fragile: String.raw`易碎品?|轻拿轻放|轻装轻卸|小心轻放|怕[摔碰]|\bfragile\b`,
  no_stacking: String.raw`(?:不能|不可|不要|禁止|严禁|请?勿|怕)(?:重?压(?![车价])|堆叠|叠放|堆码)|\b(?:no stacking|do not stack|non-stackable)\b`,
  forklift: String.raw`叉车(?:装卸|[装卸][车货]?)?|\bforklift\b`,
  driver_helps: String.raw`(?:司机(?:帮忙|协助|负责|要|需要?)?|帮忙|协助)(?:装卸|搬运|搬货|卸货|卸车|装车)|\bdriver (?:helps?|to help|assists?)\b`,
  signed_receipt: String.raw`回单|签收单|回执|\b(?:signed receipt|pod)\b`,
};
const NEGATION = String.raw`(?:不需要?|不用|不要|无需?|没有?|不|免|\bno |\bwithout )[带盖签]?`;

export function extractHandlingTags(scanner: PostingScanner): HandlingTag[] {
  return HANDLING_TAGS.filter((tag) =>
    scanner
      .consumeAll(createPattern(`(${NEGATION})?(?:${TAG_WORDS[tag]})`))
      .some(([, negation]) => negation === undefined),
  );
}
