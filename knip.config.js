import manifest from './package.json' with {type: 'json'};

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
      playwright: {config: 'e2e/playwright.config.ts'},
      ignoreDependencies: [
        // For the installed package, whose bundle leaves them out.
        ...Object.keys(manifest.dependencies),
        // The benchmarks and the demo use the server's own copies.
        'drizzle-orm',
        'es-toolkit',
        'escape-html',
        'mailparser',
        'smtp-server',
        'pg',
        'ws',
      ],
    },
    app: {
      // A platform's twin is imported under its sibling's name.
      entry: [
        'web/{main,serviceWorker}.ts',
        'src/**/*.{web,android,ios}.{ts,tsx}',
      ],
      // Loaded by Babel, by the code that it writes, or by React Native's command.
      ignoreDependencies: [
        '@babel/runtime',
        'babel-plugin-transform-inline-environment-variables',
        '@react-native/community-cli-plugin',
      ],
    },
    backend: {
      entry: ['src/cli.ts', 'src/platform/database/embedded/worker.ts'],
    },
  },
};
