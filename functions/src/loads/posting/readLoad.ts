import type { ParsedPosting } from '@camelbell/domain';
import { createEmptyPosting } from '@camelbell/domain';
import { extractCargoName } from './cargo';
import { extractHandlingTags } from './handling';
import { extractLoadingWindow } from './loadingWindow';
import { extractVolume, extractWeight } from './measures';
import { normalizePosting } from './normalizePosting';
import { extractPrice, extractPricePerTonne } from './price';
import { extractRoute } from './route';
import { PostingScanner } from './scanner';
import { extractTruck } from './truck';

const FREIGHT_WORDS = /[货吨装卸→]|运费|[求找要]车|\b(?:load|truck|cargo|freight)/i;

/** Ordinary chat also has places, times and numbers, so one of them alone is not a posting. */
function isFreightPosting(posting: ParsedPosting, text: string): boolean {
  const { origin, dest, weight_t, volume_m3, truck_type, min_length_m } = posting;
  const fieldCount = [origin, dest, weight_t, volume_m3, min_length_m].filter(Boolean).length;
  return truck_type !== null || fieldCount >= (FREIGHT_WORDS.test(text) ? 1 : 2);
}

/** Returns null for several loads: several lanes, or a repeated lane with different weights. */
export function readLoad(text: string, nowMs: number): ParsedPosting | null {
  const normalizedText = normalizePosting(text);
  const scanner = new PostingScanner(normalizedText);

  // Each extractor consumes what it reads. Those with the most distinctive patterns run first,
  // which leaves a bare number for the price and a bare word for the cargo.
  const truck = extractTruck(scanner);
  const pricePerTonneCny = extractPricePerTonne(scanner);
  const weight = extractWeight(scanner);
  const volume = extractVolume(scanner);
  const window = extractLoadingWindow(scanner, nowMs);
  const route = extractRoute(scanner);
  if (!route || (route.isRepeated && weight.hasConflictingValues)) return null;
  const price = extractPrice(scanner, pricePerTonneCny, weight.value);
  const handlingTags = extractHandlingTags(scanner);
  const cargoName = extractCargoName(scanner, [...weight.ranges, ...volume.ranges]);

  const posting: ParsedPosting = {
    origin: route.origin,
    dest: route.dest,
    ...truck,
    ...price,
    cargo_name: cargoName,
    weight_t: weight.value,
    volume_m3: volume.value,
    load_from: window?.load_from ?? null,
    load_to: window?.load_to ?? null,
    handling_tags: handlingTags,
    load_texts: [],
  };
  return isFreightPosting(posting, normalizedText) ? posting : createEmptyPosting();
}
