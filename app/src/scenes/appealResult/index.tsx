import {ScoreTiles} from 'components/ScoreTiles';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {StatementScreen} from 'parts/MatchForm/StatementScreen';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';

function Appeal({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {myId} = useMySide(match);
  return (
    <StatementScreen
      match={match}
      closed={closed}
      title={t('results.appeal.title')}
      write="appealResult">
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
