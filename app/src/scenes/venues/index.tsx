import {dataCredits, disciplineNames} from '@steka/core';
import {Chip, ChipRow} from 'components/Chip';
import {SearchField} from 'components/Field';
import {HallMap, mapAvailable} from 'components/HallMap';
import {IconButton} from 'components/IconButton';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import type {EmptyState} from 'components/StateView';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {CitySheet} from 'parts/CityPicker';
import {MissingHallButton} from 'parts/HallPicker';
import {useSuggestHallLink} from 'parts/HallPicker/useSuggestHallLink';
import {OsmCredit} from 'parts/OsmCredit';
import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {makeStyles} from 'theme';
import {HallCard} from './HallCard';
import {useVenues} from './useVenues';

const views = ['list', 'map'] as const;

export function VenuesScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const credits = dataCredits[locale];
  const styles = useStyles();
  const venues = useVenues();
  const {matching, cityId, query, caromOnly, openOnly, narrow, now} = venues;
  const {navigate} = useAppNavigation();
  const suggestHall = useSuggestHallLink();
  const openHall = (id: string): void => navigate('Hall', {id});
  const [choosingCity, setChoosingCity] = useState(false);

  const osmCredit = matching.some(({hall}) => hall.source === 'osm') && (
    <OsmCredit />
  );
  const filters = (
    <ChipRow label={t('play.discover.filters')}>
      <Chip
        icon="map-pin"
        label={cityId ? venues.cityName : t('play.pick.allCities')}
        selected={!!cityId}
        onPress={() => setChoosingCity(true)}
      />
      <Chip
        role="checkbox"
        label={disciplineNames[locale].carom}
        selected={caromOnly}
        onPress={() => narrow({caromOnly: !caromOnly})}
      />
      <Chip
        role="checkbox"
        label={t('venues.open')}
        selected={openOnly}
        onPress={() => narrow({openOnly: !openOnly})}
      />
      {venues.view === 'list' && venues.askForNearest && (
        <Chip
          icon="locate-fixed"
          label={t('venues.nearest')}
          disabled={venues.locating}
          onPress={venues.askForNearest}
        />
      )}
      {venues.view === 'map' && !!query && (
        <Chip
          selected
          icon="x"
          label={query}
          onPress={() => narrow({query: ''})}
        />
      )}
    </ChipRow>
  );
  const empty: EmptyState = venues.directoryEmpty
    ? {
        icon: 'map-pin',
        title: t('venues.noDirectory'),
        text: t('venues.noDirectoryHint'),
      }
    : {
        icon: 'search',
        title: t('venues.noHalls'),
        text: t('venues.noHallsHint'),
        action: {
          label: t('venues.showAll'),
          onPress: venues.clearFilters,
          online: false,
        },
      };

  return (
    <Screen
      tab
      fixed
      title={t('account.tabs.Venues')}
      actions={
        <IconButton
          icon="scan-line"
          label={t('venues.scan.title')}
          onPress={() => navigate('Scan')}
        />
      }
      top={
        mapAvailable && (
          <Segmented
            label={t('venues.view')}
            options={views}
            labelOf={value => t(`venues.${value}`)}
            value={venues.view}
            onChange={venues.changeView}
          />
        )
      }>
      {venues.view === 'map' && matching.length > 0 ? (
        <ScrollView contentContainerStyle={styles.mapPage}>
          {filters}
          <HallMap
            pins={matching.map(({hall, title}) => ({...hall, name: title}))}
            places={venues.places}
            centre={venues.centre}
            onOpen={openHall}
          />
          {osmCredit}
          <Text variant="caption" tone="muted">
            {credits.geoNames}
          </Text>
        </ScrollView>
      ) : (
        <PagedList
          {...venues.directory}
          error={venues.directoryEmpty ? venues.directory.error : undefined}
          items={matching}
          keyOf={({id}) => id}
          empty={empty}
          header={
            <>
              {venues.view === 'list' && (
                <SearchField
                  label={t('play.pick.searchHalls')}
                  value={query}
                  onChangeText={text => narrow({query: text})}
                />
              )}
              {filters}
              {osmCredit}
            </>
          }
          footer={<MissingHallButton onPress={() => suggestHall(query)} />}
          renderItem={choice => (
            <HallCard
              choice={choice}
              now={now}
              onPress={() => openHall(choice.id)}
            />
          )}
        />
      )}
      {choosingCity && (
        <CitySheet
          value={cityId}
          onChange={venues.setCityId}
          onClear={() => venues.setCityId(null)}
          onClose={() => setChoosingCity(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  mapPage: {flexGrow: 1, gap: space.sm, padding: space.md},
}));
