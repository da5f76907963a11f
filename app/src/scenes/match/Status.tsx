import {playerName} from '@steka/core';
import {Banner, type BannerTone} from 'components/Banner';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useOwnClash} from 'parts/PlanWarnings/useOwnClash';
import {standingOf, type Standing} from 'parts/SeatActions/standing';
import {StillOnPrompt} from 'parts/StillOnPrompt';
import {EarlyYes} from 'parts/StillOnPrompt/EarlyYes';
import {useStillOnText} from 'parts/StillOnPrompt/useStillOnText';
import type {ReactNode} from 'react';
import type {MatchView} from './useMatch';
import {useMatchNews} from './useMatchNews';

const tones: Partial<Record<Standing, BannerTone>> = {
  confirmed: 'success',
  asked: 'success',
  challenged: 'warning',
  postChanged: 'warning',
  askedForTime: 'success',
  seatFree: 'success',
  seatFreeToClaim: 'success',
  hidden: 'warning',
  challengeOnHold: 'warning',
  hostBooked: 'warning',
};

/** Says where the match stands for the viewer, and what happens next. */
export function Status({view}: {view: MatchView}): ReactNode {
  const t = useT();
  const locale = useLocale();

  const {match, myId, others} = view;
  const stillOnText = useStillOnText(match);
  const standing = standingOf(match, myId);
  const reopened = useMatchNews(match);
  const {when} = useDates();
  const clashAt = useOwnClash(
    view.hosting && match.hostBooked ? Date.parse(match.startAt) : null,
    match.id,
  );
  const because = clashAt
    ? ` ${t('times.otherMatch', {when: when(clashAt)})}`
    : '';
  const start = when(match.myRequest?.startAt ?? match.startAt, match.startAt);
  const name = others[0] ? playerName(others[0], locale) : '';

  if (match.actions.includes('answerStillOn')) {
    return <StillOnPrompt match={match} />;
  }
  if (reopened && !match.asked && !match.hostBooked) {
    return <Banner tone="warning" text={reopened} />;
  }
  return (
    standing &&
    standing !== 'waitingForRequests' && (
      <Banner
        tone={tones[standing]}
        icon={standing === 'challenged' ? 'swords' : undefined}
        title={t(`play.standing.${standing}.title`, {when: start})}
        text={
          (standing === 'confirmed' && stillOnText) ||
          t(`play.standing.${standing}.text`, {name}) + because
        }>
        <EarlyYes announce match={match} />
      </Banner>
    )
  );
}
