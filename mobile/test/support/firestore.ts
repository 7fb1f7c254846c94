// Firestore's streaming protocol cannot be answered request by request, so its API is doubled.

/** Keyed by document path. */
export const documents = new Map();

function matchesFilter(document, { field, operator, value }) {
  const fieldValue = field.split('.').reduce((parent, key) => parent?.[key], document);
  if (operator === '==') return fieldValue === value;
  if (operator === 'in') return value.includes(fieldValue);
  return true;
}

function readDocument(path) {
  const document = documents.get(path);
  return {
    id: path.split('/').at(-1),
    exists: () => document !== undefined,
    data: () => document,
    get: (field) => document[field],
  };
}

/** Applies only `==` and `in` filters. */
function runQuery({ path, filters }) {
  return [...documents.keys()]
    .filter((key) => key.slice(0, key.lastIndexOf('/')) === path)
    .map(readDocument)
    .filter((snapshot) => filters.every((filter) => matchesFilter(snapshot.data(), filter)));
}

function onSnapshot(target, _options, onNext) {
  const content = target.filters ? { docs: runQuery(target) } : readDocument(target.path);
  const timer = setTimeout(() => onNext({ ...content, metadata: { fromCache: false } }));
  return () => clearTimeout(timer);
}

const ignoreConstraint = () => null;

export const firestoreModule = {
  initializeFirestore: () => ({}),
  enableNetwork: async () => undefined,
  disableNetwork: async () => undefined,
  collection: (_firestore, path) => ({ path }),
  doc: (_firestore, path, id) => ({ path: `${path}/${id}` }),
  query: ({ path, filters = [] }, ...constraints) => ({
    path,
    filters: [...filters, ...constraints.filter(Boolean)],
  }),
  where: (field, operator, value) => ({ field, operator, value }),
  orderBy: ignoreConstraint,
  limit: ignoreConstraint,
  startAfter: ignoreConstraint,
  endAt: ignoreConstraint,
  documentId: ignoreConstraint,
  onSnapshot,
  getCountFromServer: async (query) => ({ data: () => ({ count: runQuery(query).length }) }),
  setDoc: async ({ path }, document) => void documents.set(path, document),
  deleteDoc: async ({ path }) => void documents.delete(path),
};
