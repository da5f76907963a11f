// The database says for each request which posts are listed. Only the JSON of an unchanged card is used again.
import {inFeed, type Match, type Page} from '@steka/core';
import {LRUCache} from 'lru-cache';
import {Encoded, idsOf, type Db} from '../platform/index.ts';
import {loadMatches} from './load.ts';
import {cardRowsOf, toCard} from './views.ts';

export interface Listing {
  id: string;
  /** The transactions that last wrote the card's three rows: see `CardRows`. */
  version: string;
  asked: boolean;
}

interface Card {
  version: string;
  /** The card's JSON without `asked`, the one field that depends on the caller, and without its closing brace. */
  json: Buffer;
}

const cards = new LRUCache<string, Card>({max: 30_000});
const [opening, comma, asked, notAsked] = [
  '{"items":[',
  ',',
  ',"asked":true}',
  ',"asked":false}',
].map(text => Buffer.from(text)) as [Buffer, Buffer, Buffer, Buffer];

async function cardsOf(
  db: Db,
  listings: Listing[],
): Promise<(Card | undefined)[]> {
  const kept = listings.map(({id, version}) => {
    const card = cards.get(id);
    return card?.version === version ? card : undefined;
  });
  const stale = listings.filter((_, index) => !kept[index]);
  if (stale.length === 0) {
    return kept;
  }
  const loaded = await loadMatches(db, idsOf(stale));
  return listings.map(({id, version}, index) => {
    // A seat that was taken between the two reads gets no card.
    const fresh = loaded.find(({match}) => match.id === id && inFeed(match));
    if (!fresh) {
      return kept[index];
    }
    const card = {
      version,
      json: Buffer.from(JSON.stringify(toCard(cardRowsOf(fresh))).slice(0, -1)),
    };
    cards.set(id, card);
    return card;
  });
}

export async function encodeFeedPage(
  db: Db,
  {items, next}: Page<Listing>,
): Promise<Encoded<Page<Match>>> {
  const parts = (await cardsOf(db, items)).flatMap((card, index) =>
    card ? [comma, card.json, items[index]?.asked ? asked : notAsked] : [],
  );
  return new Encoded(
    Buffer.concat([
      opening,
      ...parts.slice(1),
      Buffer.from(`],"next":${JSON.stringify(next)}}`),
    ]),
  );
}
