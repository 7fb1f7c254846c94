/** Joins the parts that are present into one line: `Tiles · 10 t`. */
export function joinFacts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinClockParts(parts: number[]): string {
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
