import {messageNames, messagesOnOffer, playerName} from '@steka/core';
import {Chip, ChipRow} from 'components/Chip';
import {Stack} from 'components/Layout';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {timeOf} from 'parts/Dates';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';
import type {MatchView} from './useMatch';
import {useMessages} from './useMessages';
import {WaysOut} from './WaysOut';

/** Each message is a code, so each player reads it in their own language. */
export function Messages({view}: {view: MatchView}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {match, myId, others} = view;
  const [leaving, setLeaving] = useState(false);
  const {send, disabled} = useMessages(match, () => setLeaving(true));
  const theirName = others[0] && playerName(others[0], locale);

  return (
    <Section title={t('play.match.messages')}>
      <Stack gap="sm" role="log" aria-live="polite">
        {match.messages.map(({senderId, code, sentAt}, index) => {
          const mine = senderId === myId;
          return (
            <View
              key={index}
              accessible
              style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
              <Text variant="label">{messageNames[locale][code]}</Text>
              <Text variant="caption" tone="muted">
                {mine ? t('common.you') : theirName} · {timeOf(sentAt)}
              </Text>
            </View>
          );
        })}
      </Stack>
      <ChipRow label={t('play.match.messages')}>
        {messagesOnOffer(match.messages, myId).map(code => (
          <Chip
            key={code}
            label={messageNames[locale][code]}
            disabled={disabled}
            onPress={() => send(code)}
          />
        ))}
      </ChipRow>
      <WaysOut
        match={match}
        visible={leaving}
        onClose={() => setLeaving(false)}
      />
    </Section>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accentSoft,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
