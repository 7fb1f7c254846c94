const TEST_FILE = '\\.test\\.tsx?$';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbidImports(
      'product-imports-no-tooling',
      { path: '^(domain|functions|mobile|console)/' },
      { path: '^(dev|test|bench|tools)/' },
    ),
    forbidImports(
      'workspaces-share-only-domain',
      { path: '^(domain|functions|mobile|console)/' },
      { path: '^(functions|mobile|console)/', pathNot: '^$1/' },
    ),
    forbidImports(
      'domain-imports-no-platform',
      { path: '^domain/', pathNot: TEST_FILE },
      { path: 'node_modules/(@?firebase|react|expo)' },
    ),
    forbidImports(
      'domain-imports-no-node-module',
      { path: '^domain/', pathNot: TEST_FILE },
      { dependencyTypes: ['core'] },
    ),
    forbidImports(
      'shared-imports-no-feature',
      { path: '^mobile/src/(shared|adapters)/' },
      { path: '^mobile/src/(app|features)/' },
    ),
    forbidImports(
      'feature-imports-no-app',
      { path: '^mobile/src/features/', pathNot: TEST_FILE },
      { path: '^mobile/src/app/' },
    ),
    forbidImports(
      'feature-imports-no-other-role',
      { path: '^mobile/src/features/([^/]+)/' },
      { path: '^mobile/src/features/(shipper|driver)/', pathNot: '^mobile/src/features/$1/' },
    ),
    forbidImports(
      'only-entries-import-adapters',
      { path: '^mobile/src/', pathNot: ['^mobile/src/adapters/', TEST_FILE] },
      { path: '^mobile/src/adapters/' },
    ),
    forbidImports(
      'no-runtime-cycle',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    // An import that does not resolve would escape every rule above.
    forbidImports('no-unresolved-import', {}, { couldNotResolve: true, path: '^(\\.|@/)' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/state|functions/lib|(mobile|console|dev/app)/(dist|\\.expo))/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
