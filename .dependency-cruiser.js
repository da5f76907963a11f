const forbid = (name, from, to) => ({name, severity: 'error', from, to});
const values = {dependencyTypesNot: ['type-only']};

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    forbid('no-cycles-of-values', {}, {circular: true, viaOnly: values}),
    {
      ...forbid(
        'no-cycles-of-folders',
        {path: '^(app|backend|core|client)/src/[^/]+$'},
        {circular: true},
      ),
      scope: 'folder',
    },
    forbid('every-import-resolves', {}, {couldNotResolve: true}),
    forbid(
      'workspaces-share-only-core',
      {path: '^(core|client|backend)/'},
      {
        pathNot: ['^$1/', '^core/', 'node_modules/'],
        dependencyTypesNot: ['core'],
      },
    ),
    forbid(
      'app-and-console-share-the-client',
      {path: '^(app|console)/'},
      {pathNot: ['^$1/', '^(core|client)/', 'node_modules/']},
    ),
    forbid(
      'the-client-knows-no-screens',
      {path: '^client/'},
      {path: 'node_modules/(@react-navigation|react-(native|router|dom))'},
    ),
    forbid('no-cycles-in-the-client', {path: '^client/'}, {circular: true}),
    forbid(
      'source-imports-no-tests',
      {path: '^\\w+/src/'},
      {path: '^\\w+/test/'},
    ),
    forbid(
      'node-is-for-the-server',
      {path: '^(core|client|app|console)/'},
      {dependencyTypes: ['core']},
    ),
    forbid(
      'views-reach-data-through-their-hook',
      {path: '^app/src/scenes/.+\\.tsx$'},
      {path: '^(app/src/(data|services)|client)/', ...values},
    ),
    forbid(
      'only-the-shell-imports-scenes',
      {path: '^app/src/', pathNot: '^app/src/(shell|scenes)/'},
      {path: '^app/src/scenes/'},
    ),
    forbid(
      'components-fetch-nothing',
      {path: '^app/src/(components|theme)/'},
      {path: '^(app/src/(data|forms|parts)|client)/', ...values},
    ),
    forbid(
      'data-and-services-draw-nothing',
      {path: '^app/src/(data|services)/'},
      {path: '^app/src/(components|forms|navigation|parts)/'},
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
