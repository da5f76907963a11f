import {attempt} from 'services/attempt';
import {leaveEarlySignUp, type EarlyTap} from 'services/earlyTap';
import type {LinkPage} from './linkPage';

/** A reload or a change of language keeps what was typed, but for the password. */
function keepAcrossLoads(form: HTMLFormElement): void {
  for (const name of ['email', 'displayName', 'category']) {
    const key = `steka.typed:${name}`;
    form[name].value ||= sessionStorage.getItem(key) ?? '';
    sessionStorage.removeItem(key);
    window.addEventListener('pagehide', () => {
      if (form.isConnected) {
        sessionStorage.setItem(key, form[name].value);
      }
    });
  }
}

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
  attempt(() => keepAcrossLoads(form));
  window.addEventListener('hashchange', () => {
    button.ariaBusy = 'false';
    submitted = false;
    moved();
  });
  form.addEventListener('submit', event => {
    event.preventDefault();
    button.ariaBusy = 'true';
    submitted = true;
    moved();
  });
  button.disabled = false;

  await drawn;
  while (form.matches(':target') && !submitted) {
    await new Promise<void>(resolve => (moved = resolve));
  }

  const values = Object.fromEntries(new FormData(form));
  if (submitted || values.email || values.password || values.displayName) {
    leaveEarlySignUp({...values, hearOfGames: 'hearOfGames' in values});
  }
  if (submitted || form.querySelector('a:target')) {
    return {step: submitted ? 'signUp' : 'signIn', seen: join?.seen};
  }
  return undefined;
}
