import {matchTitle} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import type {KeptGame} from 'data/keptGames/game';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {memo, type ReactNode} from 'react';
import {useStyles} from './styles';

interface Props {
  terms: KeptGame['terms'];
  sideways: boolean;
  sent: boolean;
  onOpen: (sheet: 'options') => void;
}

/** Stands for the usual header, whose room the numerals need. */
export const Bar = memo(({terms, sideways, sent, onOpen}: Props): ReactNode => {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {goBack} = useAppNavigation();
  return (
    <Row gap="none" spread>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={goBack}
      />
      {sideways ? (
        <BallMark game={terms.game} size={28} />
      ) : (
        <Text
          role="heading"
          variant="small"
          weight="bold"
          center
          maxScale={1}
          style={styles.title}>
          {matchTitle(terms, locale)}
        </Text>
      )}
      <IconButton
        icon="sliders-horizontal"
        label={t('scoreboard.options.title')}
        disabled={sent}
        onPress={() => onOpen('options')}
      />
    </Row>
  );
});
