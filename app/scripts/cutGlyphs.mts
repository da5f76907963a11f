// Adds the named Lucide icons to the app's list, and cuts the browser's icon font down to that list.
import {readFileSync, writeFileSync} from 'node:fs';
import subsetFont from 'subset-font';
import lucide from '@react-native-vector-icons/lucide/glyphmaps/Lucide.json' with {type: 'json'};
import listed from '../src/components/Icon/glyphs.json' with {type: 'json'};

function codeOf(name: string): number {
  const code = (lucide as Record<string, number>)[name];
  if (!code) {
    throw new Error(`Lucide has no icon named "${name}".`);
  }
  return code;
}

const names = [...Object.keys(listed), ...process.argv.slice(2)].sort();
const glyphs = Object.fromEntries(names.map(name => [name, codeOf(name)]));
const font = await subsetFont(
  readFileSync(
    new URL(
      import.meta.resolve('@react-native-vector-icons/lucide/fonts/Lucide.ttf'),
    ),
  ),
  String.fromCodePoint(...Object.values(glyphs)),
  {targetFormat: 'woff2', noLayoutClosure: true},
);

writeFileSync(
  new URL('../src/components/Icon/glyphs.json', import.meta.url),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
writeFileSync(
  new URL('../src/assets/webFonts/Lucide.woff2', import.meta.url),
  font,
);
