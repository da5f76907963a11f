import type {MatchDetail} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {useContest} from './useContest';

/** Rematch and Rate, once a match is over. */
export function Afterwards({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {rival} = useContest(match);
  const {id} = match;
  const over = match.ending !== null || match.result?.state === 'confirmed';
  if (!over || !rival || rival.former) {
    return null;
  }
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('results.rematch')}
        onPress={() =>
          navigation.navigate('PostGame', {againId: id, challengedId: rival.id})
        }
      />
      {match.actions.includes('rate') && (
        <Button
          label={t('results.rate.title')}
          onPress={() => navigation.navigate('Rate', {id})}
        />
      )}
    </ButtonRow>
  );
}
