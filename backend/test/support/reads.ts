import type {Player} from './client.ts';

export const ids = ({items}: {items: {id: string}[]}) =>
  items.map(item => item.id);

/** Follows `next` to the end of a list. */
export async function allPages<Item>(
  load: (cursor?: string) => Promise<{items: Item[]; next: string | null}>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await load(cursor);
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

/** The kind and the match of each notice, newest first. */
export async function noticesOf(player: Player) {
  const {items} = await player.call('myNotices');
  return items.map(({kind, matchId}) => [kind, matchId]);
}

/** The kinds of notice that a player has had about one match, oldest first. */
export async function told(player: Player, matchId: string) {
  return (await noticesOf(player))
    .filter(([, about]) => about === matchId)
    .map(([kind]) => kind)
    .reverse();
}

/** The badges, titles and marks that a player has been told of. */
export const honoursOf = async (player: Player) =>
  (await allPages(cursor => player.call('myNotices', {cursor})))
    .filter(notice => notice.kind.endsWith('Earned'))
    .map(notice => notice.detail ?? notice.kind)
    .sort();

export async function isFollowing(player: Player, other: Player) {
  return (await player.call('player', {id: other.id})).following;
}
