import {isInPlay, matchTitle, otherSide} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Layout';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {Text} from 'components/Text';
import type {KeptGame} from 'data/keptGames/game';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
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
  const t = useT();
  const locale = useLocale();
  const {goBack} = useAppNavigation();
  const table = useTable(game);
  const [sheet, setSheet] = useState<'options' | 'run'>();
  const closeSheet = (): void => setSheet(undefined);
  const {board, rules, sideways} = table;
  const inPlay = isInPlay(board);

  const bar = (
    <Row gap="none" spread>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={goBack}
      />
      {sideways ? (
        <BallMark game={game.terms.game} size={28} />
      ) : (
        <Text
          role="heading"
          variant="small"
          weight="bold"
          center
          maxScale={1}
          style={styles.title}>
          {matchTitle(game.terms, locale)}
        </Text>
      )}
      <IconButton
        icon="sliders-horizontal"
        label={t('scoreboard.options.title')}
        disabled={game.delivery?.state === 'sent'}
        onPress={() => setSheet('options')}
      />
    </Row>
  );
  const first = <PlayerSide table={table} side={rules.opener} />;
  const second = <PlayerSide table={table} side={otherSide(rules.opener)} />;
  const progress = <Progress table={table} />;
  const controls = inPlay ? (
    <Keys table={table} onTypeRun={() => setSheet('run')} />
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
            {progress}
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
    <Screen title={t('scoreboard.title')} onBack={navigation.goBack}>
      <StateView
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
    </Screen>
  );
}
