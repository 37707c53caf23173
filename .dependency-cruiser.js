/** The directories of src/, highest layer first. A module imports only from its own layer and lower ones. */
const LAYERS = [
  ['app'],
  ['bootstrap'],
  ['features'],
  ['tracker'],
  ['state', 'ui', 'serialization'],
  ['db', 'i18n'],
  ['ports'],
  ['domain'],
];
const TEST_FILE = '\\.test\\.js$';

const toPattern = (directories) => `^src/(${directories.join('|')})/`;

const rules = [
  ...LAYERS.slice(1).map((layer, index) => ({
    name: `no-upward-import-from-${layer.join('-')}`,
    // route-context.ts collects the routes for the entry points.
    from: { path: toPattern(layer), pathNot: [TEST_FILE, '^src/bootstrap/route-context\\.ts$'] },
    to: { path: toPattern(LAYERS.slice(0, index + 1).flat()) },
  })),
  {
    name: 'no-import-between-features',
    from: { path: '^src/features/([^/]+)/', pathNot: TEST_FILE },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'only-entry-points-import-adapters',
    from: { path: '^(src|dev)/', pathNot: ['^src/adapters/', '^(src|dev)/main\\.tsx$', TEST_FILE] },
    to: { path: '^src/adapters/' },
  },
  {
    name: 'no-tooling-in-source',
    from: { path: '^src/', pathNot: TEST_FILE },
    to: { path: ['^(benchmark|dev|e2e|plugins|scripts|test)/', `^src/.*${TEST_FILE}`] },
  },
  {
    name: 'no-dev-dependency-in-source',
    from: { path: '^src/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['npm-dev', 'core'], dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-framework-in-domain',
    from: { path: '^src/domain/' },
    to: { path: 'node_modules/(@?expo|@?react|drizzle|mobx|@tamagui)' },
  },
  { name: 'no-cycle', from: {}, to: { circular: true } },
  { name: 'no-unresolved-import', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
