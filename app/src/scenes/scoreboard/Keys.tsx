import {Row} from 'components/Layout';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Key} from './Key';
import {useStyles} from './styles';
import type {Table} from './useTable';

/** The controls of a game in play. Those used most lie lowest, under the thumb. */
export function Keys({
  table,
  onTypeRun,
}: {
  table: Table;
  onTypeRun: () => void;
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {rules, fresh, sideways, tap} = table;
  const carom = rules.discipline === 'carom';
  const face = sideways && carom ? '' : undefined;
  return (
    <>
      <Row style={[styles.smallKeys, !carom && styles.atFoot]}>
        <Key
          size="small"
          face={face}
          icon={fresh ? 'arrow-left-right' : 'undo-2'}
          label={t(fresh ? 'scoreboard.swap' : 'scoreboard.undo')}
          onPress={fresh ? table.swapOpener : table.undo}
        />
        {carom && (
          <Key
            size="small"
            face={face}
            icon="calculator"
            label={t('scoreboard.run.open')}
            onPress={onTypeRun}
          />
        )}
      </Row>
      {table.openEnded && (
        <Row>
          <Key
            size="small"
            label={t('scoreboard.stop')}
            disabled={!table.allows({kind: 'stop'})}
            onPress={() => tap({kind: 'stop'})}
          />
        </Row>
      )}
      {carom && (
        <View
          style={
            sideways ? styles.tallKeys : [styles.across, styles.largeKeys]
          }>
          <Key
            label={t('scoreboard.endTurn')}
            onPress={() => tap({kind: 'endTurn'})}
          />
          <Key
            size="main"
            face="+1"
            label={`+1 ${t('scoreboard.point')}`}
            onPress={() => tap({kind: 'point'})}
          />
        </View>
      )}
    </>
  );
}
