import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { ACCESS_TABLE } from './accessTable';

const SOURCE_DIRECTORIES = ['domain/src', 'functions/src'];
/** Captures the path in `defineCollection<Document>('path')`. */
const DEFINITION_PATTERN = /defineCollection<[^(]*\(\s*['`]([^'`]+)/g;

function readSources(directory: string): string[] {
  const directoryPath = path.join(ROOT_DIRECTORY, directory);
  return fs
    .readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => fs.readFileSync(path.join(directoryPath, fileName), 'utf8'));
}

/** Drops the document ids: `users/a/savedPlaces/0` becomes `users/savedPlaces`. */
function toCollectionName(firestorePath: string): string {
  const segments = firestorePath.split('/');
  return segments.filter((_, index) => index % 2 === 0).join('/');
}

test('the access table covers exactly the collections that the code defines', () => {
  const definitions = SOURCE_DIRECTORIES.flatMap(readSources)
    .join('\n')
    .matchAll(DEFINITION_PATTERN);
  const definedNames = [...definitions].map(([, definedPath = '']) =>
    toCollectionName(definedPath),
  );

  const coveredNames = ACCESS_TABLE.map((row) => toCollectionName(row.path));

  expect(new Set(coveredNames)).toEqual(new Set(definedNames));
});
