import {isInPlay, otherSide} from '@steka/core';
import {StateScreen} from 'components/Screen/StateScreen';
import {TapGuard} from 'components/TapGuard';
import type {KeptGame} from 'data/keptGames/game';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Bar} from './Bar';
import {Ending} from './Ending';
import {Keys} from './Keys';
import {Options} from './Options';
import {PlayerSide} from './PlayerSide';
import {Progress} from './Progress';
import {RunPad} from './RunPad';
import {useStyles} from './styles';
import {useShownGame, useTable} from './useTable';

function Scoreboard({game}: {game: KeptGame}): ReactNode {
  const styles = useStyles();
  const table = useTable(game);
  const [sheet, setSheet] = useState<'options' | 'run'>();
  const closeSheet = (): void => setSheet(undefined);
  const {board, rules, sideways} = table;
  const inPlay = isInPlay(board);

  const bar = (
    <Bar
      terms={game.terms}
      sideways={sideways}
      sent={game.delivery?.state === 'sent'}
      onOpen={setSheet}
    />
  );
  const first = <PlayerSide table={table} side={rules.opener} />;
  const second = <PlayerSide table={table} side={otherSide(rules.opener)} />;
  const progress = <Progress table={table} />;
  const controls = inPlay ? (
    <Keys
      carom={rules.discipline === 'carom'}
      fresh={table.fresh}
      sideways={sideways}
      openEnded={table.openEnded}
      mayStop={table.allows({kind: 'stop'})}
      tap={table.tap}
      undo={table.undo}
      swapOpener={table.swapOpener}
      onOpen={setSheet}
    />
  ) : (
    <Ending table={table} />
  );
  return (
    <SafeAreaView style={styles.screen}>
      {sideways ? (
        <View style={[styles.board, styles.across]}>
          {first}
          <View style={[styles.column, !inPlay && styles.wideColumn]}>
            {bar}
            {/* On a small phone, the news of the sending needs its room. */}
            {!(table.small && game.delivery) && progress}
            {controls}
          </View>
          {second}
        </View>
      ) : (
        <View style={styles.board}>
          {bar}
          {first}
          {progress}
          {second}
          {controls}
        </View>
      )}
      {/* An undo has put the keys back in the ending's place. */}
      {inPlay && <TapGuard against="counting" />}
      {/* Points or undos have gone as far as they can. */}
      {(table.fresh || board.phase !== 'playing') && (
        <TapGuard key={`${board.phase} ${table.handedIn}`} against="counting" />
      )}
      {sheet === 'options' && <Options table={table} onClose={closeSheet} />}
      {sheet === 'run' && <RunPad table={table} onClose={closeSheet} />}
    </SafeAreaView>
  );
}

export function ScoreboardScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const game = useShownGame();
  return game ? (
    <Scoreboard game={game} />
  ) : (
    <StateScreen
      title={t('scoreboard.title')}
      empty={{
        icon: 'compass',
        title: t('scoreboard.missing'),
        text: t('scoreboard.missingText'),
        action: {
          label: t('scoreboard.toMatches'),
          online: false,
          onPress: () => navigation.popTo('Tabs', {screen: 'Matches'}),
        },
      }}
    />
  );
}
