import type {Page} from '@playwright/test';
import {hours} from '@steka/core';
import {gamesOn, win, type Terms} from '../../backend/test/support/games.ts';
import type {Player} from '../../backend/test/support/index.ts';
import {sampleHallId, test as base} from './index.ts';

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

  async started({server, advance, anna, babis}, use) {
    await use(async terms => {
      const {id} = await gamesOn(server).seat(anna, babis, {
        hallId: sampleHallId,
        startAt: server.in(hours(1)),
        ...terms,
      });
      await advance(hours(2));
      return id;
    });
  },

  async reported({started, anna}, use) {
    await use(async () => {
      const id = await started();
      await anna.call('reportResult', {id, ...win(anna)});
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

export const box = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

/** A score tile or a statistic, by what a screen reader says of it. */
export const figure = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});
