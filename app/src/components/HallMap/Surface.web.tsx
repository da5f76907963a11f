import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {makeStyles, useTheme} from 'theme';
import {type Cluster, gatherPins} from './clusters';
import greece from './greece.json';
import {PlaceNames} from './PlaceNames';
import type {HallMapProps, HallPin} from './types';
import {onOutline, useOutlineView} from './useOutlineView';

export function Surface({
  pins,
  places = [],
  centre,
  onOpen,
}: HallMapProps): ReactNode {
  const styles = useStyles();
  const {colors, touch} = useTheme();
  const t = useT();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [neighbours, setNeighbours] = useState<HallPin[]>([]);
  const {surface, transform, closest, zoomBy} = useOutlineView(
    centre,
    Math.min(width, height),
  );

  const locate = (pin: HallPin): [number, number] =>
    transform.apply(onOutline(pin));
  const inView = gatherPins(pins, locate, touch).filter(
    ({x, y}) => x > 0 && x < width && y > 0 && y < height,
  );

  const press = (cluster: Cluster): void => {
    if (cluster.pins.length === 1) {
      onOpen(cluster.lead.id);
    } else if (closest) {
      setNeighbours(cluster.pins);
    } else {
      zoomBy(4, cluster.lead);
    }
  };

  return (
    <View
      role="group"
      aria-label={t('device.map')}
      // A screen that is covered measures nothing, and must keep its view for the way back.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }
      style={StyleSheet.absoluteFill}>
      <svg
        ref={surface}
        aria-hidden
        width={width}
        height={height}
        cursor="grab">
        <path
          d={greece.path}
          transform={transform.toString()}
          fill={colors.accentSoft}
          stroke={colors.accentEdge}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
        <PlaceNames places={places} clusters={inView} locate={locate} />
      </svg>
      {inView.map(cluster => {
        const total = cluster.pins.length;
        return (
          <Tappable
            key={cluster.lead.id}
            aria-label={
              total > 1 ? t('device.hallsHere', {total}) : cluster.lead.name
            }
            onPress={() => press(cluster)}
            style={[
              styles.place,
              {left: cluster.x - touch / 2, top: cluster.y - touch / 2},
            ]}>
            <View style={styles.pin}>
              {total > 1 ? (
                <Text
                  variant="small"
                  weight="black"
                  tone="onAccent"
                  maxScale={1}>
                  {total}
                </Text>
              ) : (
                <Icon name="map-pin" size={16} tone="onAccent" />
              )}
            </View>
          </Tappable>
        );
      })}
      <View style={styles.zoom}>
        <IconButton
          icon="plus"
          label={t('device.zoomIn')}
          onPress={() => zoomBy(2)}
        />
        <IconButton
          icon="minus"
          label={t('device.zoomOut')}
          onPress={() => zoomBy(0.5)}
        />
      </View>
      <Text variant="caption" tone="muted" maxScale={1.2} style={styles.credit}>
        {t('device.mapCredit')}
      </Text>
      <Sheet
        visible={neighbours.length > 0}
        title={t('device.hallsHere', {total: neighbours.length})}
        onClose={() => setNeighbours([])}>
        {neighbours.map(({id, name}) => (
          <ListRow
            key={id}
            title={name}
            onPress={() => {
              setNeighbours([]);
              onOpen(id);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({colors, frames, space, radius}) => ({
  place: {position: 'absolute', alignItems: 'center'},
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
  zoom: {...frames.field, position: 'absolute', top: space.sm, right: space.sm},
  credit: {
    position: 'absolute',
    left: space.lg,
    bottom: space.xs,
    pointerEvents: 'none',
  },
}));
