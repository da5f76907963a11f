import {useIsFocused} from '@react-navigation/native';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {MatchHeading} from 'components/MatchHeading';
import {Pill} from 'components/Pill';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {boardOfGame, type KeptGame} from 'data/keptGames/game';
import {unsentGames} from 'data/keptGames/hooks';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {shallowEqual} from 'react-redux';

function UnsentGame({game}: {game: KeptGame}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {score, outcome} = boardOfGame(game);
  const state = game.delivery?.state ?? (outcome ? 'finished' : 'playing');
  return (
    state !== 'sent' && (
      <Card
        accent
        onPress={() => navigation.navigate('Scoreboard', {id: game.id})}>
        <MatchHeading
          match={game.terms}
          lines={[t('results.against', {name: game.rival.name})]}
        />
        <Row wrap spread>
          <Row>
            <Pill tone="gold" label={t(`scoreboard.kept.${state}`)} />
          </Row>
          <Text variant="title">
            {score.host}–{score.opp}
          </Text>
        </Row>
      </Card>
    )
  );
}

/** The games on this phone that the server does not have yet. Each leads back to its scoreboard. */
export function UnsentGames(): ReactNode {
  const focused = useIsFocused();
  // Beneath the scoreboard it lets the taps go by.
  const games = useAppSelector(
    unsentGames,
    (shown, next) => !focused || shallowEqual(shown, next),
  );
  return games.map(game => <UnsentGame key={game.id} game={game} />);
}
