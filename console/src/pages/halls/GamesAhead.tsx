import {useRead} from '@steka/client';
import type {ReactElement} from 'react';
import {Loaded} from '../../components/Loaded.tsx';
import {useWords} from '../../i18n/index.ts';

/** What retiring a hall would do to the games there. */
export function GamesAhead({hallId}: {hallId: string}): ReactElement {
  const {t} = useWords();
  return (
    <Loaded read={useRead('hallGamesAhead', {id: hallId})}>
      {counts => (
        <p className="card" role="status">
          {t('halls.gamesAhead', counts)}
        </p>
      )}
    </Loaded>
  );
}
