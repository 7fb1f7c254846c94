import { readFileSync } from 'node:fs';

/** Reads a package's JSON file. An import would make the compiler infer a type for megabytes. */
export function readPackageJson<Content>(specifier: string): Content {
  return JSON.parse(readFileSync(require.resolve(specifier), 'utf8')) as Content;
}
