import type {Notice} from '@steka/core';
import type {Hub} from '../platform/index.ts';

/** The way from this process to players' phones. */
export interface PushGateway {
  /** Those of these players, or with null of all players, whom it can reach now. */
  reachable(playerIds: string[] | null): string[];
  push(playerId: string, notice: Notice, unreadNotices: number): void;
}

/** With no push vendor, only an open, signed-in app can be reached. Signing out closes its socket. */
export const socketGateway = (hub: Hub): PushGateway => ({
  reachable: playerIds =>
    playerIds?.filter(id => hub.hasPlayer(id)) ?? hub.playerIds(),
  push: (playerId, notice, unreadNotices) =>
    hub.toPlayer(playerId, {type: 'notice', notice, unreadNotices}),
});
