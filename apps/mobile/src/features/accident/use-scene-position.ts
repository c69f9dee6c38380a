import type { Coordinates } from '@companion/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchLocation } from '@/device/location';

export interface ScenePosition {
  status: 'idle' | 'searching' | 'slow' | 'unavailable';
  /** The owner's own request, which may bring up the system's question. */
  locate(): void;
  stop(): void;
}

/** Takes one fresh fix, since an old one may be from miles back. Unasked, it never covers the screen with a question. */
export function useScenePosition(startsAtOnce: boolean, onFound: (position: Coordinates) => void): ScenePosition {
  const [search, setSearch] = useState(startsAtOnce ? { mayAsk: false } : null);
  const [status, setStatus] = useState<ScenePosition['status']>(startsAtOnce ? 'searching' : 'idle');
  const tellFound = useEffectEvent(onFound);
  useEffect(() => {
    if (!search) return undefined;
    return watchLocation((location) => {
      if (location.status === 'slow' || location.status === 'last-known') return setStatus('slow');
      setSearch(null);
      setStatus(location.fix || !search.mayAsk ? 'idle' : 'unavailable');
      if (location.fix) tellFound({ lat: location.fix.lat, lng: location.fix.lng });
    }, search);
  }, [search]);
  return {
    status,
    locate() {
      setSearch({ mayAsk: true });
      setStatus('searching');
    },
    stop() {
      setSearch(null);
      setStatus('idle');
    },
  };
}
