import {writtenPage} from '@steka/core';
import type {takeEarlyTap as TakeEarlyTap} from './earlyTap';

let tapped = location.hash === `#${writtenPage.tapped}`;
if (tapped) {
  history.replaceState(null, '', location.pathname + location.search);
}

// From here on the address belongs to the navigator.
document
  .getElementById(writtenPage.tapped)
  ?.addEventListener('click', event => {
    event.preventDefault();
    tapped = true;
  });

export const takeEarlyTap: typeof TakeEarlyTap = () => {
  const wasTapped = tapped;
  tapped = false;
  return wasTapped;
};
