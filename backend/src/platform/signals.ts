/** What a committed transaction tells every process. It carries ids alone: each process reads the rest itself. */
export type Signal =
  | {
      kind: 'match';
      matchId: string;
      playerIds: string[];
      topics: string[];
      /** Only a quick message was added. */
      minor: boolean;
    }
  /** What these players, or with null everyone, may see has changed as a whole. */
  | {kind: 'refresh'; playerIds: string[] | null}
  /** A write that changes no match, and only what its player sees. */
  | {kind: 'written'; playerId: string; name: string}
  /** What others see of this player has changed. */
  | {kind: 'profile'; playerId: string}
  /** A player's sessions, profile or standing have changed. */
  | {kind: 'account'; playerId: string}
  /** New notices, from `firstSerial` on. */
  | {
      kind: 'notices';
      batchId: string;
      firstSerial: number;
      playerIds: string[];
    };
