import {writtenPage} from '@steka/core';
import {tokenStore} from 'services/tokenStore';

/**
 * A link's page comes with its subject written in. That stays in front until the app has more than a spinner to show,
 * except for a player: it is the guest's view, which knows nothing of their part in the match or of their blocks.
 */
export async function takeOver(root: HTMLElement): Promise<void> {
  const written = document.getElementById(writtenPage.id);
  if (!written) {
    return;
  }
  const observer = new MutationObserver(() => {
    const drawn = root.querySelector('[role="button"], button');
    if (drawn && !root.querySelector('[role="progressbar"]')) {
      finish();
    }
  });
  function finish(): void {
    observer.disconnect();
    written?.remove();
  }
  observer.observe(root, {childList: true, subtree: true});
  if (await tokenStore.read()) {
    finish();
  }
}
