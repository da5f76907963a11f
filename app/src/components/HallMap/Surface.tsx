import {useT} from 'i18n';
import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, type Region} from 'react-native-maps';
import {useTheme} from 'theme';
import type {HallMapProps} from './types';

const greece: Region = {
  latitude: 38.3,
  longitude: 24,
  latitudeDelta: 7.5,
  longitudeDelta: 9.5,
};
const citySpan = {latitudeDelta: 0.15, longitudeDelta: 0.15};

export function Surface({pins, centre, onOpen}: HallMapProps): ReactNode {
  const {scheme, colors} = useTheme();
  const t = useT();
  const map = useRef<MapView>(null);
  const {lat, lng} = centre ?? {};
  const region = useMemo(
    () =>
      lat === undefined || lng === undefined
        ? greece
        : {latitude: lat, longitude: lng, ...citySpan},
    [lat, lng],
  );
  useEffect(() => map.current?.animateToRegion(region), [region]);
  return (
    <MapView
      ref={map}
      aria-label={t('device.map')}
      initialRegion={region}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}>
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={{latitude: pin.lat, longitude: pin.lng}}
          title={pin.name}
          pinColor={colors.accent}
          onCalloutPress={() => onOpen(pin.id)}
        />
      ))}
    </MapView>
  );
}
