import {playerName, type MatchDetail} from '@steka/core';
import {Section} from 'components/Section';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

/** What has happened to the match, in order. A post with no more to tell shows nothing. */
export function MatchStory({match}: {match: MatchDetail}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {myId, when} = useMySide(match);
  const {story} = match;
  if (story.length < 2) {
    return null;
  }

  function nameOf(actorId: string | null): string | undefined {
    const actor = [match.host, match.opponent, match.challenged].find(
      player => player?.id === actorId,
    );
    return actorId === myId
      ? t('common.you')
      : actor
        ? playerName(actor, locale)
        : undefined;
  }

  return (
    <Section title={t('results.story.title')}>
      <View role="list" aria-label={t('results.story.title')}>
        {story.map(({kind, at, actorId}, index) => {
          const latest = index === story.length - 1;
          return (
            <View
              key={index}
              role="listitem"
              accessible
              style={[styles.entry, latest && styles.last]}>
              <View style={[styles.dot, latest && styles.latestDot]} />
              <Text variant="small" weight="bold">
                {t(`results.story.${kind}`)}
              </Text>
              <Hint>
                {[nameOf(actorId), when(at)].filter(Boolean).join(' · ')}
              </Hint>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  entry: {
    marginLeft: space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.hairline,
  },
  last: {paddingBottom: 0, borderLeftColor: 'transparent'},
  dot: {
    position: 'absolute',
    top: 0,
    left: -10,
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.screen,
    backgroundColor: colors.outline,
  },
  latestDot: {backgroundColor: colors.rule},
}));
