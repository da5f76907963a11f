import type {MatchDetail} from '@steka/core';
import {OwnMatchCard} from 'parts/OwnMatchCard';
import type {ReactNode} from 'react';
import {StillOnPrompt} from '.';

/** The question with its match, for a list. */
export function StillOnCard({match}: {match: MatchDetail}): ReactNode {
  return (
    <OwnMatchCard accent match={match}>
      <StillOnPrompt match={match} />
    </OwnMatchCard>
  );
}
