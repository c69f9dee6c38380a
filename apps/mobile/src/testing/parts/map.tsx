import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    map: {
      /** The positions that the map view was last told to fit. */
      fitted: { latitude: number; longitude: number }[];
    };
  }
}

fitPart('map', () => ({ fitted: [] }));

/** A test plays the native side by firing `mapReady` and `mapLoaded` at `map-view`. */
function MapView({ ref, ...props }: { ref: Ref<object> }): ReactNode {
  const { View } = require('react-native');
  useImperativeHandle(ref, () => ({ fitToCoordinates: (places: never[]) => void (phone.map.fitted = places) }));
  return <View testID="map-view" {...props} />;
}

function Marker(props: object): ReactNode {
  const { Pressable } = require('react-native');
  return <Pressable role="button" {...props} />;
}

fakeModule('react-native-maps', { default: MapView, Marker });
