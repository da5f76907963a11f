import {fileURLToPath} from 'node:url';

/** Right both from `backend/src` and from the packaged bundle in `backend/dist`. */
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Everything that the server reads from its own installation. */
export const paths = {
  migrations: fromRoot('backend/migrations'),
  databaseWorker: fromRoot(
    import.meta.url.endsWith('.ts')
      ? 'backend/src/platform/database/embedded/worker.ts'
      : 'backend/dist/worker.js',
  ),
  app: fromRoot('app/dist'),
  console: fromRoot('console/dist'),
};
