import type {ServerEvent} from '@steka/core';

export interface Watcher {
  readonly playerId: string | null;
  send(json: string): void;
}

export type Tell = (watchers: Watcher[]) => Promise<void>;

/** This process's sockets. */
export interface Hub {
  toPlayer(playerId: string, event: ServerEvent): void;
  /** Tells the sockets of these players, and those that watch any of the topics or are about to. */
  announce(topics: string[], playerIds: string[], tell: Tell): Promise<void>;
  hasPlayer(playerId: string): boolean;
}

/** Sets by key, where a key goes with its last member. */
export class Groups<Key, Member> extends Map<Key, Set<Member>> {
  join(key: Key, member: Member): void {
    this.set(key, (this.get(key) ?? new Set<Member>()).add(member));
  }

  leave(key: Key, member: Member): void {
    const members = this.get(key);
    if (members?.delete(member) && members.size === 0) {
      this.delete(key);
    }
  }

  of(key: Key): Member[] {
    return [...(this.get(key) ?? [])];
  }
}
