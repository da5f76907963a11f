import {hallName, inRange, rangeName, type Match} from '@steka/core';
import {Card} from 'components/Card';
import {Divider, Row} from 'components/Layout';
import {MatchHeading} from 'components/MatchHeading';
import {Pill} from 'components/Pill';
import {PlayerLine} from 'components/PlayerLine';
import {Text} from 'components/Text';
import {useMe} from 'data/account';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {timeOf} from 'parts/Dates';
import {waitsAtTable} from 'parts/SeatActions/standing';
import {TablePills} from 'parts/TableTerms/TableLine';
import {memo, type ReactNode} from 'react';

interface Props {
  match: Match;
  /** Follows the hall's name, where the list spans cities. */
  city?: string;
}

/** The start in large figures, under the live badge where the table is live. */
function StartMark({match}: {match: Match}): ReactNode {
  const t = useT();
  const live = match.live && match.state === 'open';
  return (
    <>
      {live && (
        <Row>
          <Pill tone="live" label={t('play.live')} />
        </Row>
      )}
      <Text variant="heading">
        {waitsAtTable(match, Date.now())
          ? t('play.now')
          : timeOf(match.startAt)}
      </Text>
    </>
  );
}

/** An open game, as the feed shows it. It is redrawn only when its match changes. */
export const MatchCard = memo(function MatchCardView({
  match,
  city,
}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const me = useMe();
  const navigation = useAppNavigation();
  const mine = match.hostId === me?.id;
  const challenge = match.mode === 'open';
  const outside = challenge && me && !mine && !inRange(me.category, match);
  return (
    <Card
      accent={match.live}
      onPress={() => navigation.navigate('Match', {id: match.id})}>
      <MatchHeading
        match={match}
        lines={[
          [hallName(match.hall, locale), city].filter(Boolean).join(', '),
        ]}
        aside={<StartMark match={match} />}
      />
      {(challenge ||
        mine ||
        match.asked ||
        match.tablePayer ||
        match.beginnersWelcome) && (
        <Row wrap>
          {challenge && (
            <Pill label={`${t('play.mode.open')} · ${rangeName(match)}`} />
          )}
          {outside && <Pill tone="plain" label={t('play.outsideRange')} />}
          <TablePills {...match} />
          {mine && <Pill tone="gold" label={t('play.yourPost')} />}
          {match.asked && (
            <Pill tone="gold" icon="hourglass" label={t('play.youAsked')} />
          )}
        </Row>
      )}
      {!!match.note && (
        <Text variant="small" numberOfLines={3}>
          {match.note}
        </Text>
      )}
      <Divider />
      <PlayerLine player={match.host} />
    </Card>
  );
});
