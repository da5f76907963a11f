import {usualHouseRules} from '@steka/core';
import {randomId} from 'services/randomId';
import type {KeptGame, Pairing} from './game';

/** A game with no taps. Unless `details` names a match, it will be logged. */
export function newGame(
  {ownerId, rival, hallId, terms}: Pairing,
  details: Partial<Pick<KeptGame, 'match' | 'another'>> = {},
): KeptGame {
  return {
    id: randomId(),
    ownerId,
    rival,
    hallId,
    terms,
    match: null,
    another: false,
    startedAt: Date.now(),
    house: usualHouseRules,
    taps: [],
    delivery: null,
    queuedAt: 0,
    refusals: 0,
    ...details,
  };
}
