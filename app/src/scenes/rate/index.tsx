import {
  hours,
  maxLength,
  tagNames,
  tags,
  takesComment,
  windows,
} from '@steka/core';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip, ChipRow} from 'components/Chip';
import {Field} from 'components/Field';
import {useOffline} from 'components/Offline';
import {ScoreTiles} from 'components/ScoreTiles';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Star} from 'components/Star';
import {SubmitBar} from 'components/SubmitBar';
import {Tappable} from 'components/Tappable';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';
import {useRate} from './useRate';

function Rating({match, closed}: FormProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const offline = useOffline();
  const tight = useTightSpace();
  const {goBack} = useAppNavigation();
  const {myId, name} = useMySide(match);
  const rate = useRate(match.id);
  const {stars} = rate.values;
  const rateeId = myId === match.hostId ? match.opponentId : match.hostId;
  const reveal = {hours: windows.ratingReveal / hours(1)};
  return (
    <Screen
      title={t('results.rate.title')}
      footer={
        <>
          <SubmitBar
            {...rate}
            blocked={closed}
            error={
              rate.errorAt('stars') ? t('results.rate.chooseStars') : rate.error
            }
            label={t('common.send')}
          />
          <Button
            variant="text"
            online={false}
            // It comes up under the thumb that has just tapped Confirm.
            disabled={rate.disabled && !offline}
            label={t('results.rate.later')}
            onPress={goBack}
          />
        </>
      }>
      <Card accent>
        {match.result && !tight && (
          <ScoreTiles match={match} score={match.result} viewerId={myId} />
        )}
        <Text variant="heading" center>
          {t('results.rate.question', {name})}
        </Text>
        <View
          role="radiogroup"
          aria-label={t('results.rate.starGroup')}
          style={styles.stars}>
          {[1, 2, 3, 4, 5].map(count => (
            <Tappable
              key={count}
              role="radio"
              aria-label={t('results.rate.stars', {count})}
              aria-checked={count === stars}
              onPress={() => rate.giveStars(count)}
              style={styles.star}>
              <Star size={42} filled={count <= stars} />
            </Tappable>
          ))}
        </View>
      </Card>
      <Section title={t('results.rate.tags')} aside={t('common.optional')}>
        <ChipRow label={t('results.rate.tags')}>
          {tags.map(tag => (
            <Chip
              key={tag}
              role="checkbox"
              label={tagNames[locale][tag]}
              selected={rate.values.tags.includes(tag)}
              onPress={() => rate.toggleTag(tag)}
            />
          ))}
        </ChipRow>
      </Section>
      {rateeId && takesComment(match, rateeId) ? (
        <Field
          label={t('results.rate.comment')}
          hint={t('results.rate.privacy', reveal)}
          max={maxLength.comment}
          multiline
          {...rate.field('comment')}
        />
      ) : (
        <Hint>{t('results.rate.noComment', reveal)}</Hint>
      )}
    </Screen>
  );
}

export const RateScene = matchFormScene(['rate'], 'results.rate.title', Rating);

const useStyles = makeStyles(({space}) => ({
  stars: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  star: {flex: 1, maxWidth: 58, alignItems: 'center'},
}));
