import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type {
  DivisionRow,
  NameRow,
  PlaceDataFiles,
  TownshipRow,
} from '../../../functions/src/places/dataFormat';
import { getTownshipStem } from '../../../functions/src/places/stems';
import type { Center } from './centers';
import { locateCenters } from './centers';
import { groupBy } from '../../../functions/src/places/iterables';
import type { Division } from './divisions';
import { getDivision, readDivisions } from './divisions';
import { readSettlements } from './gazetteer';
import { roundTo } from './geometry';
import { buildLandMask, buildTerritoryRows } from './landMask';
import { getDisplayName, getEnglishName, getSyllables } from './naming';
import { buildRoadNetwork } from './roadNetwork';
import { buildRoadRows } from './roadRows';
import { buildSyllableRows } from './syllables';
import { ALIASES, ZONE_NAMES } from './tables/aliases';
import { NOTABLE_TOWNS } from './tables/notableTowns';
import { createTerrainLookup } from './terrain';
import { buildSettlementRows, locateTownships } from './townships';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../functions/src/places/data');

/** Writes one row a line, which keeps the diff of a rebuild readable. */
function writeDataFile<Name extends keyof PlaceDataFiles>(name: Name, rows: PlaceDataFiles[Name]) {
  const lines = rows.map((row) => JSON.stringify(row));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`${name}.json: ${rows.length} rows`);
}

function toDivisionRow(division: Division, centers: Map<string, Center>): DivisionRow {
  const { code, level, parent, name, stem } = division;
  const center = centers.get(level === 'province' ? `${code.slice(0, 2)}0100` : code);
  if (!center) throw new RangeError(`No centre for code=${code}`);
  return [
    code,
    parent?.code ?? null,
    name,
    stem,
    getDisplayName(division),
    getEnglishName(division),
    getSyllables(stem).join(' '),
    roundTo(center.lat, 3),
    roundTo(center.lng, 3),
    center.approximate,
    Math.round(center.population / 1000),
  ];
}

function listTableNames(table: [code: string, names: string][], divisionCode: string): string[] {
  return table.filter(([code]) => code === divisionCode).flatMap(([, names]) => names.split(' '));
}

function toNameRow({ code, zones, townships }: Division): NameRow {
  const notableTowns = listTableNames(NOTABLE_TOWNS, code);
  const unknownTown = notableTowns.find((town) => !townships.includes(town));
  if (unknownTown) throw new RangeError(`code=${code} has no township named ${unknownTown}`);
  const zoneNames = [
    ...zones,
    ...listTableNames(ZONE_NAMES, code),
    ...notableTowns,
    ...notableTowns.map(getTownshipStem),
  ];
  return [code, listTableNames(ALIASES, code).join(' '), [...new Set(zoneNames)].join(' ')];
}

function buildTownshipRows(divisions: Division[]): TownshipRow[] {
  const townships = divisions.flatMap((division) =>
    division.townships.map((name) => ({ code: division.code, name })),
  );
  return [...groupBy(townships, ({ name }) => name.charAt(0))].map(([firstCharacter, group]) => [
    firstCharacter,
    group.map(({ code, name }) => code + name).join(' '),
  ]);
}

function buildPlaceData(): void {
  const divisionsByCode = readDivisions();
  for (const [code] of [...ALIASES, ...ZONE_NAMES]) getDivision(divisionsByCode, code);
  const divisions = [...divisionsByCode.values()].sort((first, second) =>
    first.code.localeCompare(second.code),
  );
  const settlements = readSettlements();
  const townships = locateTownships(divisions, settlements);
  const centers = locateCenters(divisions, settlements, townships);
  const landMask = buildLandMask();
  const roadNetwork = buildRoadNetwork(divisions, centers, landMask);

  writeDataFile(
    'divisions',
    divisions.map((division) => toDivisionRow(division, centers)),
  );
  writeDataFile(
    'names',
    divisions.map(toNameRow).filter(([, aliases, zones]) => aliases !== '' || zones !== ''),
  );
  writeDataFile('townships', buildTownshipRows(divisions));
  writeDataFile(
    'syllables',
    buildSyllableRows(divisions.flatMap((division) => [division.name, ...division.townships])),
  );
  writeDataFile('settlements', buildSettlementRows(townships, centers));
  writeDataFile('territory', buildTerritoryRows(landMask));
  writeDataFile('roads', buildRoadRows(roadNetwork, createTerrainLookup(settlements)));
}

buildPlaceData();
