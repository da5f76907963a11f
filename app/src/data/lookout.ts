// What the phone does while the app is closed. It leaves the store alone: that may not be loaded, or be in use.
import {send, type Answer, type EndpointName, type Input} from '@steka/client';
import {Refused, type MatchDetail} from '@steka/core';
import {attempt} from 'services/attempt';
import {backgroundTask} from 'services/backgroundTask';
import {pushGateway} from 'services/pushGateway';
import {storage} from 'services/storage';
import {tokenStore} from 'services/tokenStore';
import type {BackgroundWork, Outcome} from 'services/types';
import {scheduleReminders, showNotice, type Reader} from './pushes';
import {server} from './server';
import {withShownPushes} from './shownPushes';

const readerKey = 'steka.reader';

export async function startLookout(reader: Reader): Promise<Outcome> {
  await attempt(() => storage.setItem(readerKey, JSON.stringify(reader)));
  return backgroundTask.start();
}

async function forgetReader(): Promise<void> {
  await attempt(() => storage.removeItem(readerKey));
  await withShownPushes(async marks => {
    marks.clear();
    await pushGateway.cancelAll();
  });
}

export async function endLookout(): Promise<void> {
  await Promise.all([backgroundTask.stop(), forgetReader()]);
}

async function look(stored: string, token: string): Promise<void> {
  const reader: Reader = JSON.parse(stored);

  async function ask<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
  ): Promise<Answer<Name>> {
    const {data, error} = await send({name, input}, {token, ...reader}, server);
    if ((await storage.getItem(readerKey)) !== stored) {
      throw new Error('The player signed out while the answer was on its way');
    }
    if (error) {
      throw new Refused(error);
    }
    return data as Answer<Name>;
  }

  const {items: news} = await ask('myNews', {});
  await Promise.all(
    news.reverse().map(notice => showNotice(notice, reader.locale)),
  );

  const matches: MatchDetail[] = [...(await ask('myRequests', {})).outgoing];
  let cursor: string | undefined;
  do {
    const page = await ask('myMatches', {section: 'upcoming', cursor});
    matches.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  await scheduleReminders(matches, reader);
}

/** Shows the notices that have come since the last look, and brings the phone's reminders up to date. */
export const lookForNews: BackgroundWork = async () => {
  const reader = await storage.getItem(readerKey);
  const token = await tokenStore.read();
  try {
    // A keychain that cannot be read now may be readable next time.
    if (reader && token) {
      await look(reader, token);
    }
  } catch (error) {
    if (error instanceof Refused && error.refusal.code === 'signInNeeded') {
      await forgetReader();
      return 'stop';
    }
  }
  return 'again';
};
