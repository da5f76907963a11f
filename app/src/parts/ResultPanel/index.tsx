import {tagNames, type MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Section} from 'components/Section';
import {useLocale, useT} from 'i18n';
import type {en} from 'i18n/en';
import type {ReactNode} from 'react';
import {AppealNote} from './AppealNote';
import {Denial} from './Denial';
import {NoShowNote} from './NoShowNote';
import {OutcomeLabel} from './Outcome';
import {Score} from './Score';
import {Scoresheets} from './Scoresheets';
import {StepButtons} from './StepButtons';
import {useMySide} from './useMySide';
import {usePinnedStep} from './usePinnedStep';

/** Why a match ended without a score, where neither a no-show report nor a moderator says so. */
function endingOf({
  ending,
  source,
}: MatchDetail): keyof typeof en.results.ended | undefined {
  if (ending === 'noReport' || ending === 'notPlayed' || ending === 'lapsed') {
    return ending;
  }
  return source === 'logged' &&
    (ending === 'declined' || ending === 'cancelled')
    ? ending
    : undefined;
}

/** All that happens to a match from its start on, but for a step that the screen pins. */
export function ResultPanel({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {myId, rival, steps} = useMySide(match);
  const pinned = usePinnedStep(match);
  const {state, result, noShows, decision, myRating} = match;
  const ending = endingOf(match);
  const started = rival && (state === 'awaitingResult' || ending);
  if (!started && !result && !decision && noShows.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('results.title')}
      aside={rival && <OutcomeLabel match={match} playerId={myId} />}>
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
      <Score match={match} />
      <Scoresheets match={match} inline />
      {ending && <Banner text={t(`results.ended.${ending}`)} />}
      <AppealNote match={match} />
      {match.withModerators && (
        <Banner icon="gavel" text={t('results.moderators')} />
      )}
      {!pinned && <StepButtons match={match} variant="hero" />}
      {steps.others.map(step => (
        <StepButtons key={step} step={step} match={match} variant="outline" />
      ))}
      <Denial match={match} />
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
    </Section>
  );
}
