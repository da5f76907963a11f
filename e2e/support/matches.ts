import type {Page} from '@playwright/test';
import {hours, type Api, type InputOf} from '@steka/core';
import type {Player} from '../../backend/test/support/index.ts';
import {test as base} from './index.ts';

type Terms = Partial<InputOf<Api['postMatch']>>;

interface Fixtures {
  anna: Player;
  babis: Player;
  /** A match of Anna's against Babis that started an hour ago. Gives its id. */
  started(terms?: Terms): Promise<string>;
  /** The same, won 5-3 by Anna and waiting for Babis's answer. */
  reported(): Promise<string>;
  /** The same, confirmed. */
  completed(): Promise<string>;
}

export const test = base.extend<Fixtures>({
  anna: async ({server}, use) =>
    use(await server.player({displayName: 'Anna'})),
  babis: async ({server}, use) =>
    use(await server.player({displayName: 'Babis'})),

  async started({server, post, advance, anna, babis}, use) {
    await use(async terms => {
      const {id} = await post(anna, {
        mode: 'open',
        startAt: server.in(hours(1)),
        ...terms,
      });
      await babis.call('claimMatch', {id});
      await advance(hours(2));
      return id;
    });
  },

  async reported({started, anna}, use) {
    await use(async () => {
      const id = await started();
      await anna.call('reportResult', {
        id,
        winnerId: anna.id,
        scoreHost: 5,
        scoreOpp: 3,
      });
      return id;
    });
  },

  async completed({reported, babis}, use) {
    await use(async () => {
      const id = await reported();
      await babis.call('confirmResult', {id, version: 1});
      return id;
    });
  },
});

export const threeCushion: Terms = {
  game: '3cushion',
  targetKind: 'points',
  targetValue: 30,
};

export const box = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

/** A score tile or a statistic, by what a screen reader says of it. */
export const figure = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});
