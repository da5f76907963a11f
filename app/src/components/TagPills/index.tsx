import {tagNames, tags, type TagCounts} from '@steka/core';
import {Row} from 'components/Layout';
import {Pill} from 'components/Pill';
import {useLocale} from 'i18n';
import type {ReactNode} from 'react';

/** The most given tags first; `top` keeps only that many. */
export function TagPills({
  counts,
  top,
}: {
  counts: TagCounts;
  top?: number;
}): ReactNode {
  const locale = useLocale();
  const given = tags
    .map(tag => ({tag, count: counts[tag] ?? 0}))
    .filter(({count}) => count > 0)
    .sort((one, other) => other.count - one.count)
    .slice(0, top);
  return (
    given.length > 0 && (
      <Row wrap>
        {given.map(({tag, count}) => (
          <Pill key={tag} label={tagNames[locale][tag]} count={count} />
        ))}
      </Row>
    )
  );
}
