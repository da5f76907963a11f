import type {ReactNode} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router';
import {useWords} from '../i18n/index.ts';
import {Button} from './Button.tsx';
import {Dialog} from './Dialog.tsx';

/** Asks before the page is left with something typed. A page has at most one. */
export function LeaveGuard({unsaved}: {unsaved: () => boolean}): ReactNode {
  const {t} = useWords();
  const blocker = useBlocker(
    ({currentLocation, nextLocation}) =>
      unsaved() && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(event => {
    if (unsaved()) {
      event.preventDefault();
    }
  });
  return (
    blocker.state === 'blocked' && (
      <Dialog title={t('common.leaveTitle')} onClose={blocker.reset}>
        <p>{t('common.leaveHint')}</p>
        <div className="row end">
          <Button tone="primary" onClick={blocker.reset}>
            {t('common.stay')}
          </Button>
          <Button tone="danger" onClick={blocker.proceed}>
            {t('common.leave')}
          </Button>
        </div>
      </Dialog>
    )
  );
}
