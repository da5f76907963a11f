import {disciplineNames, disciplines} from '@steka/core';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import type {EmptyState} from 'components/StateView';
import {useLocale, useT} from 'i18n';
import {useAppNavigation, useSignedIn} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {MatchCard} from 'parts/MatchCard';
import {StillOnCard} from 'parts/StillOnPrompt/StillOnCard';
import {SuspendedNotice} from 'parts/SuspendedNotice';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';
import {FilterChips} from './FilterChips';
import {FilterSheet} from './FilterSheet';
import type {ChipName} from './useChipLabels';
import {useDiscover} from './useDiscover';

export function DiscoverScene(): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  const t = useT();
  const locale = useLocale();

  const navigation = useAppNavigation();
  const [openChip, setOpenChip] = useState<ChipName>();
  const signedIn = useSignedIn();
  const {dayOf} = useDates();

  const {
    filter,
    feed,
    unreadNotices,
    stillOn,
    narrowed,
    setDiscipline,
    narrow,
    widen,
    cityOf,
  } = useDiscover();

  const post = (): void =>
    signedIn(() =>
      navigation.navigate(
        'PostGame',
        filter.hallId ? {hallId: filter.hallId} : undefined,
      ),
    );

  const empty: EmptyState = narrowed
    ? {
        icon: 'sliders-horizontal',
        title: t('play.discover.noneFit'),
        text: t('play.discover.noneFitText'),
        action: {
          label: t('play.discover.clear'),
          online: false,
          onPress: widen,
        },
      }
    : {
        icon: 'compass',
        title: t(`play.discover.none.${filter.discipline}`),
        text: t('play.discover.noneText'),
        action: {label: t('play.discover.postFirst'), onPress: post},
      };

  // With large text they scroll away, or they would leave no room for the games.
  const controls = (
    <>
      <SuspendedNotice />
      <Segmented
        label={t('play.discover.discipline')}
        options={disciplines}
        labelOf={value => disciplineNames[locale][value]}
        value={filter.discipline}
        onChange={setDiscipline}
      />
      <FilterChips filter={filter} onOpen={setOpenChip} />
    </>
  );

  return (
    <Screen
      tab
      fixed
      title={t('account.tabs.Discover')}
      leading={
        <View style={!tight && styles.leading}>
          <IconButton
            icon="trophy"
            label={t('community.rankings.title')}
            onPress={() => navigation.navigate('Rankings')}
          />
        </View>
      }
      actions={
        <>
          <IconButton
            icon="search"
            label={t('play.search.title')}
            onPress={() => signedIn(() => navigation.navigate('PlayerSearch'))}
          />
          <IconButton
            icon="bell"
            count={unreadNotices}
            label={
              unreadNotices
                ? t('play.inbox.unread', {count: unreadNotices})
                : t('play.inbox.title')
            }
            onPress={() => signedIn(() => navigation.navigate('Inbox'))}
          />
        </>
      }
      top={!tight && controls}
      floating={
        <Button
          variant="hero"
          icon="plus"
          label={t('play.post.title')}
          onPress={post}
        />
      }>
      <PagedList
        key={JSON.stringify(filter)}
        {...feed}
        underFloating
        header={
          (tight || stillOn.length > 0) && (
            <>
              {stillOn.map(match => (
                <StillOnCard key={match.id} match={match} />
              ))}
              {tight && controls}
            </>
          )
        }
        empty={empty}
        keyOf={({id}) => id}
        headingOf={match => (match.live ? undefined : dayOf(match.startAt))}
        renderItem={match => <MatchCard match={match} city={cityOf(match)} />}
      />
      <FilterSheet
        open={openChip}
        filter={filter}
        narrow={narrow}
        onClose={() => setOpenChip(undefined)}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({touch}) => ({
  // As wide as the two buttons opposite, which keeps the title in the middle.
  leading: {width: 2 * touch, alignItems: 'flex-start'},
}));
