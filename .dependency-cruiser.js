// The import rules of docs/architecture.md.

/** A server feature may import only those before it. */
const FEATURE_ORDER = [
  'accounts',
  'stores',
  'photos',
  'customers',
  'stock',
  'catalog',
  'imports',
  'promotions',
  'orders',
  'stocktake',
  'refunds',
  'deliveries',
  'returns',
  'till',
  'purchasing',
  'chat',
  'notifications',
  'reports',
  'exports',
  'shopper',
  'integrity',
];

const FEATURES = '^apps/server/src/features';
const TESTS = '\\.test\\.tsx?$|/testing/|^e2e/';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-missing-modules', {}, { couldNotResolve: true }),
    forbid('source-imports-no-tests', { pathNot: TESTS }, { path: TESTS }),
    forbid('core-stands-alone', { path: '^packages/core' }, { path: '^(apps|packages/client)' }),
    forbid('packages-have-no-io', { path: '^packages', pathNot: TESTS }, { dependencyTypes: ['core'] }),
    forbid('client-has-no-app-or-react', { path: '^packages/client' }, { path: '^apps|node_modules/react' }),
    forbid('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid(
      'foundations-import-no-feature',
      { path: '^apps/[^/]+/src/(platform|migrations|ui|data|device)/' },
      { path: '^apps/[^/]+/src/(features|app)/' },
    ),
    forbid(
      'features-meet-at-their-index',
      { path: '^apps/([^/]+)/src/features/([^/]+)/' },
      { path: '^apps/$1/src/features/', pathNot: ['^apps/$1/src/features/$2/', '/index\\.ts$'] },
    ),
    forbid(
      'features-use-the-platform-index',
      { path: FEATURES, pathNot: [TESTS, '/tables\\.ts$'] },
      { path: '^apps/server/src/platform/', pathNot: 'platform/index\\.ts$' },
    ),
    ...FEATURE_ORDER.map((feature, position) =>
      forbid(
        `${feature}-imports-only-earlier-features`,
        { path: `${FEATURES}/${feature}/` },
        { path: FEATURES, pathNot: `${FEATURES}/(${FEATURE_ORDER.slice(0, position + 1).join('|')})/` },
      ),
    ),
    forbid(
      'every-feature-has-a-place',
      { path: `${FEATURES}/[^/]+/`, pathNot: `${FEATURES}/(${FEATURE_ORDER.join('|')})/` },
      {},
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/\\.expo/|expo-env' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
