import {hallName, type MatchDetail} from '@steka/core';
import {Card} from 'components/Card';
import {Divider, Row, Stack} from 'components/Layout';
import {MatchHeading} from 'components/MatchHeading';
import {Pill} from 'components/Pill';
import {PlayerLine} from 'components/PlayerLine';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useMe} from 'data/account';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {
  standingOf,
  waitsAtTable,
  type Standing,
} from 'parts/SeatActions/standing';
import type {ComponentProps, ReactNode} from 'react';

interface Props {
  match: MatchDetail;
  accent?: boolean;
  /** Buttons that answer it on the spot. */
  children?: ReactNode;
}

const golden: Standing[] = [
  'asked',
  'askedForTime',
  'challenged',
  'seatFree',
  'seatFreeToClaim',
  'hidden',
  'challengeOnHold',
];

function useStatePill(match: MatchDetail): ComponentProps<typeof Pill> {
  const t = useT();
  const {when} = useDates();
  const standing = standingOf(match, useMe()?.id);
  if (match.pendingRequests > 0) {
    return {
      label: t('play.matches.waiting', {count: match.pendingRequests}),
      tone: 'gold',
      icon: 'users',
    };
  }
  if (!standing) {
    const stage = match.withModerators ? 'withModerators' : 'settling';
    return {label: t(`play.matches.${stage}`), tone: 'plain'};
  }
  const label = t(`play.standing.${standing}.title`, {
    when: when(match.myRequest?.startAt ?? match.startAt, match.startAt),
  });
  if (standing === 'confirmed') {
    return {label, tone: 'win', icon: 'check'};
  }
  return {
    label,
    tone: golden.includes(standing) ? 'gold' : 'plain',
  };
}

/** A match that the player has a part in, with where it stands. */
export function OwnMatchCard({match, accent, children}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {when} = useDates();
  const navigation = useAppNavigation();
  const pill = useStatePill(match);
  const hosting = match.hostId === useMe()?.id;
  const other = hosting ? (match.opponent ?? match.challenged) : match.host;
  const live = match.live && match.state === 'open';
  return (
    <Card accent={accent || live}>
      <Tappable onPress={() => navigation.navigate('Match', {id: match.id})}>
        <Stack gap="sm">
          <MatchHeading
            match={match}
            lines={[
              waitsAtTable(match, Date.now())
                ? t('play.now')
                : when(match.startAt),
              hallName(match.hall, locale),
            ]}
            aside={
              live && (
                <Row>
                  <Pill tone="live" label={t('play.live')} />
                </Row>
              )
            }
          />
          {!match.awaiting && <Pill {...pill} />}
          {match.state === 'open' && !hosting && !!match.note && (
            <Text variant="small">{match.note}</Text>
          )}
          {other && (
            <>
              <Divider />
              <PlayerLine player={other} />
            </>
          )}
        </Stack>
      </Tappable>
      {children}
    </Card>
  );
}
