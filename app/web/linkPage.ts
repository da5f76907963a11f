import {writtenPage, type WrittenJoin} from '@steka/core';

export interface LinkPage {
  page: HTMLElement;
  /** The button and what it does, on the page of a match that can be joined. */
  button: HTMLElement | null;
  join: WrittenJoin | undefined;
  /** Settles once the app beneath it has more than a spinner to show. */
  drawn: Promise<void>;
}

function appDrawn(root: HTMLElement): Promise<void> {
  const shows = (role: string): unknown =>
    root.querySelector(`[role="${role}"]:not([aria-hidden="true"] *)`);
  return new Promise(resolve => {
    const observer = new MutationObserver(() => {
      if (shows('button') && !shows('progressbar')) {
        observer.disconnect();
        resolve();
      }
    });
    observer.observe(root, {childList: true, subtree: true});
  });
}

/** What the server has written in front of the app, if anything. */
export function findLinkPage(root: HTMLElement): LinkPage | null {
  const page = document.getElementById(writtenPage.id);
  const button = document.querySelector<HTMLElement>('[data-join]');
  const join = button?.dataset.join && JSON.parse(button.dataset.join);
  return page && {page, button, join, drawn: appDrawn(root)};
}
