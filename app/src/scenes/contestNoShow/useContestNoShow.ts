import type {MatchDetail, NoShow} from '@steka/core';
import {useApiForm, type ApiForm} from 'data/forms';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';
import {useContest} from 'parts/ResultPanel/useContest';

export function useContestNoShow(
  match: MatchDetail,
): ApiForm<{contestText: string}> & {accusation: NoShow | undefined} {
  const t = useT();
  const {myId} = useContest(match);
  const form = useApiForm('contestNoShow', {
    defaultValues: {contestText: ''},
    toInput: values => ({id: match.id, ...values}),
    guard: true,
    onDone: useSent(t('results.noShow.sent')),
  });
  return {
    ...form,
    accusation: match.noShows.find(({accusedId}) => accusedId === myId),
  };
}
