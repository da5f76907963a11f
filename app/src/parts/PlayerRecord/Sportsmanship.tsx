import {decimal, type PlayerCard} from '@steka/core';
import {Row} from 'components/Layout';
import {Section} from 'components/Section';
import {Star} from 'components/Star';
import {TagPills} from 'components/TagPills';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {CardComment} from './CardComment';

export function Sportsmanship({
  player: {tags, stars, comments},
  own,
}: {
  player: PlayerCard;
  own: boolean;
}): ReactNode {
  const t = useT();
  const locale = useLocale();
  if (
    stars === null &&
    comments.length === 0 &&
    !Object.values(tags).some(Boolean)
  ) {
    return null;
  }
  const shown = stars !== null && decimal(stars.toFixed(1), locale);
  return (
    <Section
      title={t('players.sportsmanship')}
      aside={
        shown && (
          <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t('players.stars', {stars: shown})}>
            <Star size={16} />
            <Text variant="label" weight="black" tone="gold">
              {shown}
            </Text>
          </Row>
        )
      }>
      <TagPills counts={tags} />
      {comments.map(comment => (
        <CardComment key={comment} comment={comment} own={own} />
      ))}
    </Section>
  );
}
