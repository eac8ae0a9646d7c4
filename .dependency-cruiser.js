// Each group may import its own members and the groups after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['containers'],
  ['hooks'],
  ['context'],
  ['services', 'stores'],
  ['adapters'],
  ['types', 'constants', 'utils', 'assets', 'i18n', 'locales'],
];
const TEST_FILE = '\\.test\\.tsx?$';

function matchDirectories(directoryNames) {
  return `^src/(${directoryNames.join('|')})/`;
}

const layerRules = LAYERS.slice(1).map((directoryNames, index) => ({
  name: `no-upward-import-from-${directoryNames[0]}`,
  from: { path: matchDirectories(directoryNames) },
  to: { path: matchDirectories(LAYERS.slice(0, index + 1).flat()) },
}));

const rules = [
  ...layerRules,
  {
    name: 'components-take-props-only',
    from: { path: '^src/components/' },
    to: { path: matchDirectories(LAYERS.slice(0, -1).flat()) },
  },
  {
    name: 'no-components-below-hooks',
    comment: 'The map and the date picker are adapters that render.',
    from: { path: matchDirectories(LAYERS.slice(4).flat()), pathNot: '^src/adapters/native/' },
    to: { path: '^src/components/' },
  },
  {
    name: 'no-import-between-features',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'no-dev-or-test-code-in-the-app',
    from: { path: '^(src/|App\\.tsx|index\\.ts)' },
    to: { path: '^(dev|test)/' },
  },
  {
    name: 'no-dev-dependency-in-the-app',
    from: { path: '^(src/|App\\.tsx|index\\.ts)' },
    to: { dependencyTypes: ['npm-dev'] },
  },
  {
    name: 'no-firebase-in-the-dev-entry',
    comment: 'Expo Go has no Firebase module.',
    from: { path: '^dev/index\\.ts$' },
    to: { path: '@react-native-firebase', reachable: true },
  },
  { name: 'no-cycles', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: [TEST_FILE, '^dev/(dist|\\.expo)/'],
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require'] },
  },
};
