import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/runner/paths';

/** Fails if a release bundle's source map lists a file from dev/, test/ or bench/. */

const BUNDLE_DIRECTORIES = [
  'mobile/dist/_expo/static/js/ios',
  'mobile/dist/_expo/static/js/android',
  'functions/lib',
];

/** Returns paths from the repository's root. Metro writes them so, with a leading slash. */
function listSourcePaths(mapPath: string): string[] {
  const { sources } = JSON.parse(fs.readFileSync(mapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) =>
    source.startsWith('/')
      ? source.slice(1)
      : path.relative(ROOT_DIRECTORY, path.join(path.dirname(mapPath), source)),
  );
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sourcePaths = fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => listSourcePaths(path.join(ROOT_DIRECTORY, directory, fileName)));

  const hasDomainSource = sourcePaths.some((sourcePath) => sourcePath.startsWith('domain/src/'));
  assert.ok(hasDomainSource, `${directory} has no source map with paths from the repository root`);
  const toolingPaths = sourcePaths.filter((sourcePath) => /^(dev|test|bench)\//.test(sourcePath));
  assert.ok(toolingPaths.length === 0, `${directory} contains ${toolingPaths.join(', ')}`);
  console.log(`${directory}: ${sourcePaths.length} modules, none from dev/, test/ or bench/`);
}
