import {dataCredits, disciplineNames} from '@steka/core';
import {Chip, ChipRow} from 'components/Chip';
import {Field} from 'components/Field';
import {HallMap, mapAvailable} from 'components/HallMap';
import {IconButton} from 'components/IconButton';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import type {EmptyState} from 'components/StateView';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {CitySheet} from 'parts/CityPicker';
import {MissingHallButton} from 'parts/HallPicker';
import {OsmCredit} from 'parts/OsmCredit';
import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {HallCard} from './HallCard';
import {useStyles} from './styles';
import {useVenues} from './useVenues';

const views = ['list', 'map'] as const;

export function VenuesScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const credits = dataCredits[locale];
  const styles = useStyles();
  const venues = useVenues();
  const {found, cityId, query, now} = venues;
  const [choosingCity, setChoosingCity] = useState(false);

  const osmCredit = found.some(({hall}) => hall.source === 'osm') && (
    <OsmCredit />
  );
  const filters = (
    <ChipRow label={t('venues.filters')}>
      <Chip
        icon="map-pin"
        label={cityId ? venues.cityName : t('play.pick.allCities')}
        selected={!!cityId}
        onPress={() => setChoosingCity(true)}
      />
      <Chip
        role="checkbox"
        label={disciplineNames[locale].carom}
        selected={venues.caromOnly}
        onPress={() => venues.setCaromOnly(!venues.caromOnly)}
      />
      <Chip
        role="checkbox"
        label={t('venues.open')}
        selected={venues.openOnly}
        onPress={() => venues.setOpenOnly(!venues.openOnly)}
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
          onPress={() => venues.setQuery('')}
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
      title={t('venues.title')}
      actions={
        <IconButton
          icon="scan-line"
          label={t('venues.scan.title')}
          onPress={venues.openScanner}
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
      {venues.view === 'map' && found.length > 0 ? (
        <ScrollView contentContainerStyle={styles.mapPage}>
          {filters}
          <HallMap
            pins={found.map(({hall: {id, lat, lng}, title}) => ({
              id,
              lat,
              lng,
              name: title,
            }))}
            places={venues.places}
            centre={venues.centre}
            onOpen={venues.openHall}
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
          items={found}
          keyOf={({id}) => id}
          empty={empty}
          header={
            <>
              {venues.view === 'list' && (
                <Field
                  label={t('play.pick.searchHalls')}
                  icon="search"
                  inputMode="search"
                  autoCorrect={false}
                  value={query}
                  onChangeText={venues.setQuery}
                />
              )}
              {filters}
              {osmCredit}
            </>
          }
          footer={<MissingHallButton onPress={venues.suggestHall} />}
          renderItem={choice => (
            <HallCard
              choice={choice}
              now={now}
              onPress={() => venues.openHall(choice.id)}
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
