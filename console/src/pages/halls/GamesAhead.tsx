import {useRead} from '@steka/client';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded.tsx';

/** What retiring a hall would do to the games there. */
export function GamesAhead({hallId}: {hallId: string}): ReactElement {
  const {t} = useTranslation();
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
