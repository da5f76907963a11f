/** @type {import('knip').KnipConfig} */
export default {
  // A type that names part of an exported signature is exported with it.
  ignoreExportsUsedInFile: {interface: true, type: true},
  ignoreBinaries: ['micromamba', 'openssl'],
  workspaces: {
    '.': {
      entry: [
        'scripts/tasks/*.ts',
        'bench/run.ts',
        'deploy/vps/pm2.config.cjs',
      ],
    },
    app: {
      // A platform's twin is imported under its sibling's name.
      entry: ['web/main.ts', 'src/**/*.{web,android,ios}.{ts,tsx}'],
      // Named only in aliases, or by the code that Babel writes.
      ignoreDependencies: ['react-native-web', '@babel/runtime'],
    },
    backend: {entry: ['src/cli.ts']},
  },
};
