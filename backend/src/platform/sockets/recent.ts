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
