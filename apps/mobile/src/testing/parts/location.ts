import { eventSource, fakeModule, fitPart, phone } from '../phone';

interface Place {
  lat: number;
  lng: number;
  accuracyMeters?: number;
  ageMs?: number;
}

declare module '../phone' {
  interface Phone {
    location: {
      /** `unanswered` leaves the system's question open for ever. */
      permission: 'granted' | 'denied' | 'unanswered';
      timesAsked: number;
      switchedOn: boolean;
      lastKnown: Place | null;
      /** With null, the receiver never answers. */
      position: Place | null;
      readonly watchers: number;
      moveTo(place: Place): void;
    };
  }
}

const fixes = eventSource<object>();

function reading({ lat, lng, accuracyMeters = 8, ageMs = 0 }: Place): object {
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters }, timestamp: Date.now() - ageMs };
}

async function permission(): Promise<object> {
  const status = phone.location.permission === 'unanswered' ? 'undetermined' : phone.location.permission;
  return { status, granted: status === 'granted' };
}

fitPart(
  'location',
  () => ({
    permission: 'granted',
    timesAsked: 0,
    switchedOn: true,
    lastKnown: null,
    position: { lat: 42.3314, lng: -83.0458 },
    get watchers() {
      return fixes.listeners.size;
    },
    moveTo(place) {
      phone.location.position = place;
      fixes.emit(reading(place));
    },
  }),
  () => fixes.listeners.clear(),
);

fakeModule('expo-location', {
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    phone.location.timesAsked += 1;
    return phone.location.permission === 'unanswered' ? new Promise(() => {}) : permission();
  },
  hasServicesEnabledAsync: async () => phone.location.switchedOn,
  async getLastKnownPositionAsync({ maxAge = Infinity }: { maxAge?: number } = {}) {
    const { lastKnown } = phone.location;
    return lastKnown && (lastKnown.ageMs ?? 0) <= maxAge ? reading(lastKnown) : null;
  },
  async watchPositionAsync(_options: object, listener: (fix: object) => void) {
    const { switchedOn, position } = phone.location;
    if (!switchedOn) throw new Error('Location request failed due to unsatisfied device settings');
    if (position) listener(reading(position));
    return fixes.subscribe(listener);
  },
});
