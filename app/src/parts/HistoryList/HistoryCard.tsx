import {matchTitle, type MatchDetail} from '@steka/core';
import {Card} from 'components/Card';
import {Row, Stack} from 'components/Layout';
import {ScoreTiles} from 'components/ScoreTiles';
import {Tappable} from 'components/Tappable';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {OutcomeLabel} from 'parts/ResultPanel/Outcome';
import {StepButtons} from 'parts/ResultPanel/StepButtons';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';

/** `offerRating` adds Rate and Rematch for as long as the opponent can be rated. */
export function HistoryCard({
  match,
  offerRating,
}: {
  match: MatchDetail;
  offerRating?: boolean;
}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {dateOf} = useDates();
  const tight = useTightSpace();
  const navigation = useAppNavigation();
  const {myId, name} = useMySide(match);
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('Match', {id: match.id})}>
        <Stack gap="sm">
          <Row spread wrap={tight}>
            <Hint>
              {matchTitle(match, locale)} · {dateOf(match.startAt)}
            </Hint>
            <OutcomeLabel match={match} playerId={myId} />
          </Row>
          {match.result?.played ? (
            <ScoreTiles match={match} score={match.result} viewerId={myId} />
          ) : (
            <Text variant="label">{t('results.against', {name})}</Text>
          )}
        </Stack>
      </Tappable>
      {offerRating && match.actions.includes('rate') && (
        <StepButtons match={match} variant="primary" />
      )}
    </Card>
  );
}
