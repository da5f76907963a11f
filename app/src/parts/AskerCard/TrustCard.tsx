import {
  decimal,
  type HeadToHead,
  type PlayerSummary,
  type TagCounts,
} from '@steka/core';
import {Card} from 'components/Card';
import {TagPills} from 'components/TagPills';
import {Hint} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {PlayerLink} from 'parts/PlayerLink';
import {PlayerMenu} from 'parts/PlayerMenu';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';

interface Props {
  player: PlayerSummary;
  matchId: string;
  tags?: TagCounts;
  headToHead?: HeadToHead | null;
  average?: string | null;
  onBlocked?: () => void;
  /** Buttons. */
  children?: ReactNode;
}

const shownTags = 3;

/** What tells one player whether to play another. */
export function TrustCard({
  player,
  matchId,
  tags = {},
  headToHead,
  average,
  onBlocked,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {noShows, lateCancels} = player.reliability;
  const met =
    headToHead && headToHead.wins + headToHead.draws + headToHead.losses > 0;
  const facts = [
    headToHead &&
      (met
        ? t('play.trust.between', {...headToHead})
        : t('play.trust.firstMeeting')),
    average && t('play.trust.average', {average: decimal(average, locale)}),
    noShows && t('players.reliability.noShows', {count: noShows}),
    lateCancels && t('players.reliability.lateCancels', {count: lateCancels}),
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <PlayerLink
        player={player}
        trailing={
          <PlayerMenu
            player={player}
            context={`match:${matchId}`}
            onBlocked={onBlocked}
          />
        }
      />
      <TagPills counts={tags} top={shownTags} />
      {facts.length > 0 && <Hint>{facts.join(' · ')}</Hint>}
      {children}
    </Card>
  );
}

// The player's line is a touch area with room of its own around the name.
const useStyles = makeStyles(({space}) => ({card: {paddingTop: space.sm}}));
