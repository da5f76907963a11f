import {aboutPages, api, toHallTime} from '@steka/core';
import {read, type Feature} from '../platform/index.ts';
import {loadOwnData} from './ownData.ts';
import {aboutPage} from './page.ts';

/** What the stores and the GDPR ask for: the operator's pages, and a copy of one's own data. */
export const privacyFeature: Feature = {
  routes: [
    read(api.myData, async ({db, caller, now}) => ({
      fileName: `steka-${toHallTime(now).date}.json`,
      contents: await loadOwnData(db, caller.id, now),
    })),
  ],
  pages: aboutPages.map(aboutPage),
};
