import {embeddedTemplate} from './databases.ts';

export default async function setUp() {
  await embeddedTemplate();
}
