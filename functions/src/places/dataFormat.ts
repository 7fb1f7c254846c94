/** The files in `data/`, which `tools/places` generates. */
export interface PlaceDataFiles {
  /** Parents come before their children. */
  divisions: DivisionRow[];
  names: NameRow[];
  townships: TownshipRow[];
  settlements: SettlementRow[];
  syllables: SyllableRow[];
  territory: TerritoryRow[];
  roads: RoadNodeRow[];
}

export type DivisionRow = [
  code: string,
  parentCode: string | null,
  officialName: string,
  stem: string,
  displayName: string,
  englishName: string,
  /** The stem's toneless syllables, separated by spaces, with `v` for `ü`. */
  pinyin: string,
  lat: number,
  lng: number,
  approximate: boolean,
  populationThousands: number,
];

/** The other names that resolve to a division. Each list is separated by spaces. */
export type NameRow = [code: string, aliases: string, zones: string];

/** The townships that start with one character, as `<county code><name>` separated by spaces. */
export type TownshipRow = [firstCharacter: string, townships: string];

/** The known settlements of a division, as alternating latitudes and longitudes. */
export type SettlementRow = [code: string, coordinates: number[]];

export type SyllableRow = [syllable: string, characters: string];

export const TERRITORY_CELL_DEG = 0.02;

/** One grid row of the mainland and its coastal waters, as inclusive column ranges. */
export type TerritoryRow = [rowIndex: number, columnRanges: [first: number, last: number][]];

/** A node of the road graph. Each link is listed once, at the node with the lower index. */
export type RoadNodeRow = [
  lat: number,
  lng: number,
  /** Road distance per great-circle distance on the local roads around the node. */
  detourFactor: number,
  links: [nodeIndex: number, distanceKm: number, ferryMinutes?: number][],
];
