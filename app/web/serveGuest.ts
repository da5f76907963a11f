import {writtenPage} from '@steka/core';
import {leaveEarlySignUp, type EarlyTap} from 'services/earlyTap';
import type {LinkPage} from './linkPage';

/** The page's sign-up form is never swapped under someone's fingers: it stays until they send it or leave it. */
export async function serveGuest({
  page,
  join,
  drawn,
}: LinkPage): Promise<EarlyTap | undefined> {
  const form = page.querySelector('form');
  const button = form?.querySelector('button');
  if (!form || !button) {
    await drawn;
    return undefined;
  }
  let submitted = false;
  let moved = (): void => {};
  window.addEventListener('hashchange', () => moved());
  form.addEventListener('submit', event => {
    event.preventDefault();
    button.ariaBusy = 'true';
    submitted = true;
    moved();
  });
  button.disabled = false;

  await drawn;
  const isAt = (id: string): boolean =>
    page.querySelector(':target')?.id === id;
  while (isAt(writtenPage.signUp) && !submitted) {
    await new Promise<void>(resolve => (moved = resolve));
  }

  const values = Object.fromEntries(new FormData(form));
  if (submitted || values.email || values.password || values.displayName) {
    leaveEarlySignUp({...values, hearOfGames: 'hearOfGames' in values});
  }
  const step = (['signUp', 'signIn'] as const).find(one =>
    isAt(writtenPage[one]),
  );
  return step && {step, seen: join?.seen};
}
