const forbid = (name, from, to) => ({name, severity: 'error', from, to});
const values = {dependencyTypesNot: ['type-only']};

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    forbid('no-cycles-of-values', {}, {circular: true, viaOnly: values}),
    {
      ...forbid(
        'no-cycles-of-folders',
        {path: '^(backend|core|client)/src/[^/]+$'},
        {circular: true},
      ),
      scope: 'folder',
    },
    forbid('every-import-resolves', {}, {couldNotResolve: true}),
    forbid(
      'workspaces-share-only-core',
      {path: '^(core|app|backend|console)/'},
      {
        pathNot: ['^$1/', '^core/', 'node_modules/'],
        dependencyTypesNot: ['core'],
      },
    ),
    forbid(
      'source-imports-no-tests',
      {path: '^\\w+/src/'},
      {path: '^\\w+/test/'},
    ),
    forbid(
      'node-is-for-the-server',
      {path: '^(core|app|console)/'},
      {dependencyTypes: ['core']},
    ),
    forbid(
      'views-reach-data-through-their-hook',
      {path: '^app/src/scenes/.+\\.tsx$'},
      {path: '^app/src/(data|services)/', ...values},
    ),
    forbid(
      'only-the-shell-imports-scenes',
      {path: '^app/src/', pathNot: '^app/src/(shell|scenes)/'},
      {path: '^app/src/scenes/'},
    ),
    forbid(
      'components-fetch-nothing',
      {path: '^app/src/(components|theme)/'},
      {path: '^app/src/(data|parts)/', ...values},
    ),
    forbid(
      'data-and-services-draw-nothing',
      {path: '^app/src/(data|services)/'},
      {path: '^app/src/(components|parts)/'},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
    tsConfig: {fileName: 'app/tsconfig.json'},
    skipAnalysisNotInRules: true,
    cache: {folder: '.cache/dependency-cruiser', strategy: 'content'},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'react-native', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
