import type {TestProject} from 'vitest/node';
import {preparePostgres} from './databases.ts';

export default async function setUp(project: TestProject) {
  const {environment, remove} = await preparePostgres();
  project.config.env = {...project.config.env, ...environment};
  return remove;
}
