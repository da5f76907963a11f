import {tagNames, type MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {ScoreTiles} from 'components/ScoreTiles';
import {Section} from 'components/Section';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {Afterwards} from './Afterwards';
import {DisputedResult} from './DisputedResult';
import {NoShowNote} from './NoShowNote';
import {NotPlayed} from './NotPlayed';
import {OutcomeLabel} from './Outcome';
import {PendingResult} from './PendingResult';
import {ReportPrompt} from './ReportPrompt';
import {useContest} from './useContest';

function Score({match, myId}: {match: MatchDetail; myId: string}): ReactNode {
  const {result} = match;
  switch (result?.state) {
    case 'pending':
      return <PendingResult match={match} result={result} />;
    case 'disputed':
      return <DisputedResult match={match} result={result} />;
    case 'confirmed':
      return (
        result.played && (
          <ScoreTiles match={match} score={result} viewerId={myId} />
        )
      );
    default:
      return (
        match.actions.includes('report') && <ReportPrompt match={match} hero />
      );
  }
}

/** All that happens to a match from its start on. Before that it shows nothing. */
export function ResultPanel({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {myId, rival} = useContest(match);
  const {result, noShows, decision, myRating, ending} = match;
  if (!rival) {
    return (
      result?.state === 'confirmed' && (
        <Section title={t('results.title')}>
          <ScoreTiles match={match} score={result} viewerId={undefined} />
        </Section>
      )
    );
  }
  const saidPlayed = result?.played && result.reporterId === myId;
  const started = match.state === 'awaitingResult' || ending === 'noReport';
  if (!started && !result && !decision && noShows.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('results.title')}
      aside={<OutcomeLabel match={match} playerId={myId} />}>
      {decision && (
        <Banner
          icon="gavel"
          title={t(`results.decision.${decision.outcome}`)}
          text={decision.reason}
        />
      )}
      {noShows.map(noShow => (
        <NoShowNote key={noShow.reporterId} match={match} noShow={noShow} />
      ))}
      <Score match={match} myId={myId} />
      {match.withModerators && (
        <Banner icon="gavel" text={t('results.moderators')} />
      )}
      {!saidPlayed && <NotPlayed match={match} absenceOnly={result !== null} />}
      {myRating && (
        <Banner
          icon="star"
          title={t('results.rate.mine')}
          text={[
            t('results.rate.stars', {count: myRating.stars}),
            ...myRating.tags.map(tag => tagNames[locale][tag]),
          ].join(' · ')}
        />
      )}
      <Afterwards match={match} />
    </Section>
  );
}
