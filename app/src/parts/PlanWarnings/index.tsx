import {openState, type Discipline, type Instant} from '@steka/core';
import {Banner} from 'components/Banner';
import {useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useHall} from 'parts/HallPicker/useHall';
import type {ReactNode} from 'react';
import {useOwnClash} from './useOwnClash';

interface Props {
  hallId: string;
  startAt: Instant | null;
  /** The match that is being planned, which cannot clash with itself. */
  matchId?: string;
  /** Given where the game can still be chosen. */
  discipline?: Discipline;
  forFeed?: boolean;
}

/** What speaks against a time and a hall. None of it stops the player: a hall's facts may be out of date. */
export function PlanWarnings({
  hallId,
  startAt,
  matchId,
  discipline,
  forFeed,
}: Props): ReactNode {
  const t = useT();
  const {when} = useDates();
  const hall = useHall(hallId);
  const clashAt = useOwnClash(startAt, matchId);
  const tables = {pool: hall?.tablesPool, carom: hall?.tablesCarom};
  const warnings = [
    clashAt && t('times.warn.clash', {when: when(clashAt)}),
    clashAt && forFeed && t('times.warn.clashHides'),
    hall &&
      startAt &&
      openState(hall.hours, startAt) === 'closed' &&
      t('times.warn.hallClosed'),
    discipline &&
      tables[discipline] === 0 &&
      t(`times.warn.noTable.${discipline}`),
  ];
  return <Banner tone="warning" text={warnings.filter(Boolean).join(' ')} />;
}
