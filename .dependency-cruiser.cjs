const TESTS = '\\.(test|spec)\\.tsx?$';

/** Source under `directory` may import, of this project's own files, only those under `allowed`. */
function createLayerRule(directory, allowed) {
  return {
    name: `${directory}-imports-${allowed.join('-') || 'nothing'}`,
    severity: 'error',
    from: { path: `^${directory}/`, pathNot: TESTS },
    to: {
      path: '^(domain|server|app|production|dev|test|bench)/',
      pathNot: `^(${[directory, ...allowed].join('|')})/`,
    },
  };
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    createLayerRule('domain', []),
    createLayerRule('server', ['domain']),
    createLayerRule('app', ['domain']),
    createLayerRule('production', ['domain', 'server']),
    createLayerRule('dev', ['domain', 'server', 'app']),
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^domain/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'platform-imports-no-feature',
      severity: 'error',
      from: { path: '^server/src/platform/', pathNot: TESTS },
      to: { path: '^server/src/[^/]+/', pathNot: '^server/src/platform/' },
    },
    {
      name: 'app-foundations-import-no-feature',
      severity: 'error',
      from: { path: '^app/src/(sync|device|ui|text)/', pathNot: TESTS },
      to: { path: '^app/src/[^/]+/', pathNot: '^app/src/(sync|device|ui|text)/' },
    },
    {
      name: 'agent-screens-load-lazily',
      severity: 'error',
      from: { path: '^app/', pathNot: '^app/src/agent/' },
      to: { path: '^app/src/agent/', pathNot: '/lazy-screen\\.ts$' },
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycles-between-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(server|app)/src/[^/]+$' },
      to: { circular: true },
    },
    { name: 'every-import-resolves', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['(^|/)(node_modules|dist|public|\\.cache|\\.expo)/', TESTS] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
