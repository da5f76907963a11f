import type {Pages, Read} from '@steka/client';
import type {ReactElement, ReactNode} from 'react';
import {useWords} from '../i18n/index.ts';
import {Button} from './Button.tsx';
import {ErrorText} from './fields.tsx';

/** Shows loading and failure. What was read before stays on the page, with any form in it. */
export function Loaded<Data>({
  read: {data, error, onRetry},
  children,
}: {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const {t} = useWords();
  return (
    <>
      {error && (
        <div className="card row spread">
          <ErrorText>{error}</ErrorText>
          <Button onClick={onRetry}>{t('common.retry')}</Button>
        </div>
      )}
      {data === undefined
        ? !error && <Empty>{t('common.loading')}</Empty>
        : children(data)}
    </>
  );
}

export function Empty({children}: {children: string}): ReactElement {
  return (
    <p className="empty" role="status">
      {children}
    </p>
  );
}

export function Paged<Item>({
  pages,
  empty,
  children,
}: {
  pages: Pages<Item>;
  empty: string;
  children: (items: Item[]) => ReactNode;
}): ReactElement {
  const {t} = useWords();
  const unknown = pages.items.length === 0 && !pages.complete;
  return (
    <Loaded read={{...pages, data: unknown ? undefined : pages.items}}>
      {items => (
        <>
          {items.length === 0 ? <Empty>{empty}</Empty> : children(items)}
          {pages.onMore && (
            <Button busy={pages.loadingMore} onClick={pages.onMore}>
              {t('common.more')}
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
