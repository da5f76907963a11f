import {
  messageNames,
  playerName,
  type CaseFile,
  type Locale,
} from '@steka/core';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {When} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';

interface Moment {
  at: string;
  playerId?: string | null;
  text: string;
  /** The start, and whatever says who was on the way or there, stand out. */
  weight?: 'start' | 'evidence';
}

function stillOnMoments({stillOn}: CaseFile, t: TFunction): Moment[] {
  if (!stillOn) {
    return [];
  }
  const question = t(`timeline.${stillOn.kind}`);
  return [
    {
      at: stillOn.askedAt,
      playerId: stillOn.playerId,
      text: stillOn.confirmedAt
        ? question
        : t('timeline.unanswered', {question}),
      weight: 'evidence',
    },
  ];
}

function momentsOf(file: CaseFile, t: TFunction, locale: Locale): Moment[] {
  const moments: Moment[] = [
    ...stillOnMoments(file, t),
    {at: file.startAt, text: t('timeline.start'), weight: 'start'},
    ...file.messages.map(({senderId, code, sentAt}): Moment => ({
      at: sentAt,
      playerId: senderId,
      text: `“${messageNames[locale][code]}”`,
      weight: 'evidence',
    })),
    ...file.checkIns.map((checkIn): Moment => ({
      ...checkIn,
      text: t('timeline.checkIn'),
      weight: 'evidence',
    })),
    ...file.story.map(({kind, at, actorId}): Moment => ({
      at,
      playerId: actorId,
      text: t(`timeline.story.${kind}`),
      weight: kind === 'stillOn' ? 'evidence' : undefined,
    })),
  ];
  return moments.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** The story, the quick messages, the still-on answer and the check-ins, in one order. */
export function Timeline({file}: {file: CaseFile}): ReactElement {
  const {t, locale} = useWords();
  return (
    <div className="card stack">
      <ol className="timeline">
        {momentsOf(file, t, locale).map((moment, index) => {
          const player = [file.host, file.opponent].find(
            seated => seated && seated.id === moment.playerId,
          );
          return (
            <li key={index} className={moment.weight}>
              <When at={moment.at} />
              <span>
                {player && <strong>{playerName(player, locale)} · </strong>}
                {moment.text}
              </span>
            </li>
          );
        })}
      </ol>
      <p className="muted small">{t('timeline.intro')}</p>
    </div>
  );
}
