import {playerName, type PlayerSummary} from '@steka/core';
import {CategoryBadge} from 'components/CategoryBadge';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';

interface Props {
  player: PlayerSummary;
  /** Opens the player's card. A former player has none. */
  onPress?: () => void;
  /** Beside the line and outside its touch area, as a menu button must be. */
  trailing?: ReactNode;
}

export function PlayerLine({player, onPress, trailing}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {percent, completed, noShows} = player.reliability;
  const line = (
    <Row wrap spread style={styles.line}>
      <Row style={styles.who}>
        {!player.former && <CategoryBadge category={player.category} />}
        <Text variant="label" tone={player.former ? 'muted' : 'text'}>
          {playerName(player, locale)}
        </Text>
        {player.verified && (
          <Icon
            name="badge-check"
            size={17}
            tone="gold"
            label={t('common.verified')}
          />
        )}
      </Row>
      {!player.former && (
        <Text variant="small" tone="muted">
          {percent === null
            ? t('common.newPlayer')
            : t('common.reliable', {percent, total: completed + noShows})}
        </Text>
      )}
    </Row>
  );
  return (
    <Row gap="xs">
      {onPress && !player.former ? (
        <Tappable onPress={onPress} style={styles.target}>
          {line}
        </Tappable>
      ) : (
        line
      )}
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  line: {flex: 1, rowGap: 2},
  who: {maxWidth: '100%'},
  target: {flex: 1, flexDirection: 'row', alignItems: 'center'},
}));
