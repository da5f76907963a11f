import {Card} from 'components/Card';
import {Chip, ChipRow} from 'components/Chip';
import {MatchHeading} from 'components/MatchHeading';
import {ScoreTiles} from 'components/ScoreTiles';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {SubmitBar} from 'components/SubmitBar';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {useConfirmGames, type GameToConfirm} from './useConfirmGames';

function Game({match, ticked, toggle}: GameToConfirm): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {myId, lines} = useMySide(match);
  return (
    <Card accent={ticked}>
      <MatchHeading match={match} lines={[lines.join(' · ')]} />
      <ScoreTiles match={match} score={match.result} viewerId={myId} />
      <ChipRow>
        <Chip
          role="checkbox"
          icon={ticked ? 'check' : undefined}
          label={t('scoreboard.confirm.right')}
          selected={ticked}
          onPress={toggle}
        />
        <Chip
          label={t('scoreboard.confirm.details')}
          onPress={() => navigation.navigate('Match', {id: match.id})}
        />
      </ChipRow>
    </Card>
  );
}

/** The button follows the last score and is not pinned, so nobody confirms a score that they never had in sight. */
export function ConfirmGamesScene(): ReactNode {
  const t = useT();
  const {read, games, count, confirm, busy, error} = useConfirmGames();
  return (
    <Screen title={t('scoreboard.confirm.title')}>
      {games.map(game => (
        <Game key={game.match.id} {...game} />
      ))}
      {games.length > 0 ? (
        <SubmitBar
          label={t('scoreboard.confirm.all', {count})}
          blocked={
            count === 0 && !busy ? t('scoreboard.confirm.tick') : undefined
          }
          busy={busy}
          error={error}
          submit={confirm}
        />
      ) : (
        <StateView
          {...read}
          empty={{icon: 'check-check', title: t('scoreboard.confirm.none')}}
        />
      )}
    </Screen>
  );
}
