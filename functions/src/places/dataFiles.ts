/* eslint-disable @typescript-eslint/no-require-imports --
   Only `require` is both synchronous and deferred until first use in the bundle. */
import type { PlaceDataFiles } from './dataFormat';

type DataFileLoaders = { [Name in keyof PlaceDataFiles]: () => unknown };

const LOADERS: DataFileLoaders = {
  divisions: (): unknown => require('./data/divisions.json'),
  names: (): unknown => require('./data/names.json'),
  townships: (): unknown => require('./data/townships.json'),
  settlements: (): unknown => require('./data/settlements.json'),
  syllables: (): unknown => require('./data/syllables.json'),
  territory: (): unknown => require('./data/territory.json'),
  roads: (): unknown => require('./data/roads.json'),
};

export function loadDataFile<Name extends keyof PlaceDataFiles>(name: Name): PlaceDataFiles[Name] {
  return LOADERS[name]() as PlaceDataFiles[Name];
}
