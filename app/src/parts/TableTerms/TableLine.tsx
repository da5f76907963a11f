import {useRead} from '@steka/client';
import {Row} from 'components/Layout';
import {Pill} from 'components/Pill';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import type {TableTerms} from '.';

export function TablePills({
  tablePayer,
  beginnersWelcome,
}: TableTerms): ReactNode {
  const t = useT();
  return (
    <>
      {tablePayer && (
        <Pill tone="plain" label={t(`finding.table.pays.${tablePayer}`)} />
      )}
      {beginnersWelcome && (
        <Pill tone="win" label={t('finding.table.beginners')} />
      )}
    </>
  );
}

/** The hall's price, and beside it who pays. */
export function TableLine({
  post,
}: {
  post: TableTerms & {hallId: string};
}): ReactNode {
  const t = useT();
  // Not from the directory, which a shared link should not have to fetch.
  const price = useRead('hall', {id: post.hallId}).data?.priceText;
  return (
    Boolean(price || post.tablePayer || post.beginnersWelcome) && (
      <Row wrap>
        {!!price && <Hint>{t('finding.table.price', {price})}</Hint>}
        <TablePills {...post} />
      </Row>
    )
  );
}
