import {LRUCache} from 'lru-cache';
import type {Tell} from './hub.ts';

/** A client gives up on an answer sooner than this. */
const keptFor = 20_000;

/**
 * A client fetches a list and starts to watch it at the same moment, so a change can fall between the two.
 * What was announced lately is therefore told again to whoever starts to watch.
 */
export class RecentNews {
  readonly #news = new LRUCache<string, {topics: string[]; tell: Tell}>({
    max: 500,
    ttl: keptFor,
  });

  /** The first topic names what the news is about, and later news of it replaces the earlier. */
  keep(topics: string[], tell: Tell): void {
    const about = topics[0] ?? '';
    const earlier = this.#news.get(about)?.topics ?? [];
    this.#news.set(about, {
      topics: [...new Set([...topics, ...earlier])],
      tell,
    });
  }

  on(topics: string[]): Tell[] {
    return [...this.#news.values()]
      .filter(news => news.topics.some(topic => topics.includes(topic)))
      .map(({tell}) => tell);
  }
}

/** Leaves the client time to name its topics while their news is still kept. */
const longestQuiet = keptFor / 2;

/** How long it is since a player was last told of anything, whether or not a socket of theirs was open to hear it. */
export class LastNews {
  readonly #ofPlayer = new LRUCache<string, number>({
    max: 10_000,
    // Of a player who is forgotten, the worst is assumed.
    dispose: (at, _, reason) => {
      if (reason === 'evict') {
        this.#ofEveryone = Math.max(this.#ofEveryone, at);
      }
    },
  });
  #ofEveryone = performance.now();

  /** Null is everyone. */
  markTold(playerIds: string[] | null): void {
    const now = performance.now();
    playerIds?.forEach(id => this.#ofPlayer.set(id, now));
    this.#ofEveryone = playerIds ? this.#ofEveryone : now;
  }

  quietFor(playerId: string | null): number {
    const own = this.#ofPlayer.get(playerId ?? '') ?? 0;
    const since = performance.now() - Math.max(own, this.#ofEveryone);
    return Math.floor(Math.min(since, longestQuiet));
  }
}
