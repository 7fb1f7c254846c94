export const ALIASES: [string, string][] = [];
export const ZONE_NAMES: [string, string][] = [];
