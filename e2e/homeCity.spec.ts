import {button, expect, test} from './support/index.ts';

test('Discover opens on the home city', async ({server, open, post}) => {
  const host = await server.player();
  const {items} = await host.call('halls', {cityId: 'volos'});
  await post(host);
  await post(host, {hallId: items[0]!.id, game: '10ball'});
  const page = await open(await server.player({cityId: 'volos'}));
  await expect(button(page, /Race to/)).toHaveText([/10-Ball/]);
});
