import {playerName, type PlayerSummary} from '@steka/core';
import {CategoryBadge} from 'components/CategoryBadge';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Tappable} from 'components/Tappable';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles, useTightSpace} from 'theme';

interface Props {
  player: PlayerSummary;
  /** Opens the player's card. A former player has none. */
  onPress?: () => void;
  /** Beside the line and outside its touch area, as a menu button must be. */
  trailing?: ReactNode;
  /** Without reliability, for a row that has a count of its own. */
  nameOnly?: boolean;
}

/** Reliability stands under the name, whatever their lengths, so the eye finds it in one place on every card. */
export function PlayerLine({
  player,
  onPress,
  trailing,
  nameOnly,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {percent, completed, noShows} = player.reliability;
  const tight = useTightSpace();
  const badge = !player.former && <CategoryBadge category={player.category} />;
  const name = (
    <Text
      variant={tight ? 'small' : 'label'}
      weight="bold"
      tone={player.former ? 'muted' : 'text'}>
      {playerName(player, locale)}
    </Text>
  );
  const mark = player.verified && (
    <Icon
      name="badge-check"
      size={17}
      tone="gold"
      label={t('common.verified')}
    />
  );
  const reliability = !player.former && !nameOnly && (
    <Hint>
      {percent === null
        ? t('common.newPlayer')
        : t('common.reliable', {percent, count: completed + noShows})}
    </Hint>
  );
  const opening = (content: ReactNode): ReactNode =>
    onPress && !player.former ? (
      <Tappable onPress={onPress} style={!tight && styles.target}>
        {content}
      </Tappable>
    ) : (
      content
    );

  // With large text a surname needs the whole width.
  return tight ? (
    <Stack gap="none">
      {opening(name)}
      <Row>
        {badge}
        {mark}
        <Stack grow>{reliability}</Stack>
        {trailing}
      </Row>
    </Stack>
  ) : (
    <Row gap="xs">
      {opening(
        <Row grow>
          {badge}
          <Stack grow gap="none">
            <Row gap="xs">
              {name}
              {mark}
            </Row>
            {reliability}
          </Stack>
        </Row>,
      )}
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  target: {flex: 1, flexDirection: 'row', alignItems: 'center'},
}));
