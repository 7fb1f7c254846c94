import indexFile from '../../firestore.indexes.json';

export interface CompositeIndex {
  collectionGroup: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface IndexUsage {
  reports?: { index: { name: string; fields: CompositeIndex['fields'] } }[];
}

/** Equality fields may come in any order, so only the last field's position is significant. */
function getIndexKey({ collectionGroup, fields }: CompositeIndex): string {
  const fieldKeys = fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`);
  return [collectionGroup, ...fieldKeys.slice(0, -1).sort(), fieldKeys.at(-1)].join(' ');
}

export function subtractIndexes(used: CompositeIndex[], declared: CompositeIndex[]) {
  const indexesByKey = new Map(used.map((index) => [getIndexKey(index), index]));
  for (const index of declared) indexesByKey.delete(getIndexKey(index));
  return [...indexesByKey.values()];
}

async function fetchUsedIndexes(emulatorHost: string, projectId: string) {
  const query = `database=projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${emulatorHost}/emulator/v1/projects/${projectId}:indexUsage?${query}`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} returned HTTP ${response.status}`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/.*\/collectionGroups\/([^/]+)\/.*/, '$1'),
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

/** The emulator enforces no composite index, but it reports those that the queries needed. */
export async function listUndeclaredIndexes(emulatorHost: string, projectIds: string[]) {
  const usedIndexes: CompositeIndex[] = [];
  for (const projectId of projectIds) {
    usedIndexes.push(...(await fetchUsedIndexes(emulatorHost, projectId)));
  }
  const compositeIndexes = usedIndexes.filter((index) => index.fields.length > 1);
  return subtractIndexes(compositeIndexes, indexFile.indexes);
}
