import {expect, test} from '@jest/globals';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

// Read as text, because the app and the browser tests cannot be loaded by one runner.
function namesIn(file: string, entry: RegExp): string[] {
  const source = readFileSync(join(__dirname, '../../..', file), 'utf8');
  return [...source.matchAll(entry)].map(([, name]) => name!).sort();
}

test('the browser tests of access open every listed screen', () => {
  const listed = namesIn('app/src/scenes/screens.ts', /(\w+): screen[<(]/g);
  expect(listed).toContain('Discover');
  expect(namesIn('e2e/support/views.ts', /^ +([A-Z]\w+): \[/gm)).toEqual(
    listed,
  );
});
