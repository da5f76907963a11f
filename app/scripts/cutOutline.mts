// Cuts Greece out of Natural Earth's public-domain countries, for the browser's map.
import {writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {geoMercator, geoPath} from 'd3-geo';
import {feature} from 'topojson-client';

const size = 1000;

const world = createRequire(import.meta.url)('world-atlas/countries-10m.json');
const greece = feature(
  world,
  world.objects.countries.geometries.find(
    (country: {properties: {name: string}}) =>
      country.properties.name === 'Greece',
  ),
);
const projection = geoMercator().fitSize([size, size], greece);
const [x, y] = projection.translate();
const path = geoPath(projection).digits(1)(greece);

writeFileSync(
  new URL('../src/components/HallMap/greece.json', import.meta.url),
  `${JSON.stringify({size, scale: projection.scale(), x, y, path}, null, 2)}\n`,
);
