import {ScoreTiles} from 'components/ScoreTiles';
import {Hint} from 'components/Text';
import {useApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {StatementScreen} from 'parts/MatchForm/StatementScreen';
import {useSent} from 'parts/MatchForm/useSent';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';

function Appeal({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {myId} = useMySide(match);
  const form = useApiForm('appealResult', {
    defaultValues: {reason: ''},
    toInput: values => ({id: match.id, ...values}),
    guard: true,
    onDone: useSent(t('results.noShow.sent')),
  });
  return (
    <StatementScreen
      match={match}
      closed={closed}
      title={t('results.appeal.title')}
      form={form}
      text={form.field('reason')}>
      {match.result && (
        <ScoreTiles match={match} score={match.result} viewerId={myId} />
      )}
      <Hint>{t('results.appeal.hint')}</Hint>
    </StatementScreen>
  );
}

export const AppealResultScene = matchFormScene(
  ['appealResult'],
  'results.appeal.title',
  Appeal,
);
