// It calls the server by itself, because starting the client is most of the wait.
import type {MatchDetail, WrittenJoin} from '@steka/core';
import {attempt, orElse} from 'services/attempt';
import type {EarlyTap} from 'services/earlyTap';
import type {LinkPage} from './linkPage';

/** After this the app, which can find out what became of the tap, is the better place to wait. */
const patience = 10_000;

/** The app gives way to a call for no longer than this. */
const headStart = 400;
let latestCall: Promise<unknown> | undefined;

function goFirst(underWay: Promise<unknown>): void {
  const late = new Promise(resolve => setTimeout(resolve, headStart));
  latestCall = Promise.race([underWay, late]);
}

/** Starting the app keeps the processor from showing an answer, so each of its steps waits for this. */
export async function callsAnswered(): Promise<void> {
  for (let awaited; awaited !== latestCall;) {
    await (awaited = latestCall);
  }
}

const call = (token: string, url: string, body?: object): Promise<Response> =>
  fetch(url, {
    method: body ? 'POST' : 'GET',
    body: JSON.stringify(body),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    signal: AbortSignal.timeout(patience),
  });

async function send(
  button: HTMLElement,
  token: string,
  join: WrittenJoin,
): Promise<boolean> {
  button.ariaBusy = 'true';
  const response = await call(token, join.writeUrl, {seen: join.seen});
  if (response.ok) {
    button.textContent = join.done;
    button.ariaBusy = 'false';
    button.ariaDisabled = 'true';
  }
  return response.ok;
}

/**
 * The page is the guest's view, which knows nothing of a player's blocks or of their part in the match.
 * It stays only where the server offers them the same step, and its button then takes that step.
 */
export async function servePlayer(
  {page, button, join, drawn}: LinkPage,
  token: string,
): Promise<EarlyTap | undefined> {
  if (!button || !join) {
    return undefined;
  }
  page.querySelector('form')?.remove();

  // Only a real tap counts: a restored tab may still have the button's fragment in its address.
  let sent: Promise<boolean> | undefined;
  button.addEventListener('click', event => {
    event.preventDefault();
    sent ??= orElse(false, () => send(button, token, join));
    goFirst(sent);
  });
  const checked = attempt(async () => {
    const response = await call(token, join.readUrl);
    const {actions}: Partial<MatchDetail> = await response.json();
    if (!sent && !actions?.includes(join.action)) {
      page.remove();
    }
  });
  goFirst(checked);

  await drawn;
  return sent && {step: (await sent) ? 'sent' : 'tryAgain', seen: join.seen};
}
