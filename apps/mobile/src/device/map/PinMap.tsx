import { useColors } from '@companion/ui';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { framedPlaces, MAP_HEIGHT, MAP_OVERLAP, type PinMapProps } from './frame';
import { PinBadge } from './PinBadge';
import { PinPlot } from './PinPlot';

const EDGE_PADDING = { top: 36, right: 36, bottom: 36, left: 36 };
const CENTRED = { x: 0.5, y: 0.5 };
const OPENING_SPAN = { latitudeDelta: 0.3, longitudeDelta: 0.3 };

function TiledMap(props: PinMapProps): ReactNode {
  const { origin, pins, selectedId, onSelect } = props;
  const colors = useColors();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const view = useRef<MapView>(null);
  const [hasTiles, setHasTiles] = useState(false);
  const start = { latitude: origin.lat, longitude: origin.lng };

  // To about a kilometre, so that each small step of the phone does not undo the owner's own panning.
  const frame = JSON.stringify(
    framedPlaces(props).map(({ lat, lng }) => ({ latitude: +lat.toFixed(2), longitude: +lng.toFixed(2) })),
  );
  useEffect(() => {
    if (hasTiles) view.current?.fitToCoordinates(JSON.parse(frame), { edgePadding: EDGE_PADDING, animated: true });
  }, [frame, hasTiles]);

  return (
    <View style={{ height: MAP_HEIGHT }}>
      <MapView
        key={scheme}
        provider="google"
        ref={view}
        aria-hidden={!hasTiles}
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...start, ...OPENING_SPAN }}
        mapPadding={{ top: 0, right: 0, bottom: MAP_OVERLAP, left: 0 }}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapLoaded={() => setHasTiles(true)}
      >
        <Marker coordinate={start} anchor={CENTRED} accessibilityLabel="Where the search starts">
          <View
            className="h-4 w-4 rounded-full border-2"
            style={{ backgroundColor: colors.ink, borderColor: colors.card }}
          />
        </Marker>
        {pins.map(({ id, name, lat, lng }, index) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={CENTRED}
            zIndex={id === selectedId ? pins.length : pins.length - index - 1}
            accessibilityLabel={`Pin ${index + 1}, ${name}`}
            onPress={() => onSelect(id)}
          >
            <View className="p-2">
              <PinBadge number={index + 1} selected={id === selectedId} />
            </View>
          </Marker>
        ))}
      </MapView>
      {!hasTiles && <PinPlot {...props} />}
    </View>
  );
}

/** Google's map crashes a build that has no key. With one, the plot covers the map until its tiles have loaded. */
export function PinMap(props: PinMapProps): ReactNode {
  return Constants.expoConfig?.extra?.hasMapsKey ? <TiledMap {...props} /> : <PinPlot {...props} />;
}
