import {Row} from 'components/Layout';
import {useT} from 'i18n';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {Key} from './Key';
import {useStyles} from './styles';
import type {Table, TableActions} from './useTable';

interface Props
  extends
    Pick<Table, 'fresh' | 'sideways' | 'openEnded'>,
    Omit<TableActions, 'setHouse'> {
  carom: boolean;
  mayStop: boolean;
  onOpen: (sheet: 'run') => void;
}

/** The controls of a game in play. Those used most lie lowest, under the thumb. */
export const Keys = memo((props: Props): ReactNode => {
  const styles = useStyles();
  const t = useT();
  const {carom, fresh, sideways, tap} = props;
  const iconsOnly = sideways && carom;
  const face = iconsOnly ? '' : undefined;
  const stop = props.openEnded && (
    <Key
      size="small"
      face={face}
      icon="flag"
      label={t('scoreboard.stop')}
      disabled={!props.mayStop}
      onPress={() => tap({kind: 'stop'})}
    />
  );
  return (
    <>
      <Row style={[styles.smallKeys, !carom && styles.atFoot]}>
        <Key
          scores
          size="small"
          face={face}
          icon={fresh ? 'arrow-left-right' : 'undo-2'}
          label={t(fresh ? 'scoreboard.swap' : 'scoreboard.undo')}
          onPress={fresh ? props.swapOpener : props.undo}
        />
        {carom && (
          <Key
            size="small"
            face={face}
            icon="calculator"
            label={t('scoreboard.run.open')}
            onPress={() => props.onOpen('run')}
          />
        )}
        {iconsOnly && stop}
      </Row>
      {!iconsOnly && stop && <Row>{stop}</Row>}
      {carom && (
        <View
          style={
            sideways ? styles.tallKeys : [styles.across, styles.largeKeys]
          }>
          <Key
            scores
            label={t('scoreboard.endTurn')}
            onPress={() => tap({kind: 'endTurn'})}
          />
          <Key
            scores
            red
            size="main"
            face="+1"
            label={`+1 ${t('scoreboard.point')}`}
            onPress={() => tap({kind: 'point'})}
          />
        </View>
      )}
    </>
  );
});
