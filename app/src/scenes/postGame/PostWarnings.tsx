import {disciplineOf} from '@steka/core';
import {useDates} from 'parts/Dates';
import {PlanWarnings} from 'parts/PlanWarnings';
import type {ReactNode} from 'react';
import {startOf} from './draft';
import type {PostGame} from './usePostGame';

/** They stand by the Post button, or in the form where large text leaves no room there. */
export function PostWarnings({post}: {post: PostGame}): ReactNode {
  const {now} = useDates();
  const {values, edited} = post;
  return (
    <PlanWarnings
      hallId={values.hallId}
      startAt={startOf(values) ?? (values.live ? now : null)}
      matchId={edited?.id}
      discipline={disciplineOf(values.game)}
      forFeed={values.mode !== 'direct'}
    />
  );
}
