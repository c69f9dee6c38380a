import type { HelpType } from '@companion/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { newId } from '@/device/ids';
import type { LocationFix, LocationState } from '@/device/location';
import { useAppState } from '@/shared/app-state';

interface Situation {
  vehicleId: string | null;
  type: HelpType;
  location: LocationState;
  landmark: string;
}

interface Call {
  id: string;
  vehicleId: string | null;
  createdAt: string;
  type: HelpType;
  /** Where the driver dialled. It does not follow the phone, which may leave on a tow truck. */
  place: LocationFix | undefined;
}

export interface CallLog {
  logCall(): void;
  /** Set once the request is saved. */
  requestId: string | undefined;
  error: unknown;
}

/** One request for each visit and vehicle, however often the driver dials. A late first fix or a landmark joins it. */
export function useCallLog({ vehicleId, type, location, landmark }: Situation): CallLog {
  const store = useAppState((state) => state.account?.store);
  const [call, setCall] = useState<Call>();
  const [requestId, setRequestId] = useState<string>();
  // An old fix may be from miles back, so it is not recorded as the place.
  const fix = location.status === 'found' ? location.fix : undefined;
  if (call && !call.place && fix) setCall({ ...call, place: fix });
  const { mutate, error } = useMutation({
    async mutationFn({ id, vehicleId: parentId, place, ...dialled }: Call & { landmark: string }) {
      const fields = { ...dialled, lat: place?.lat, lng: place?.lng };
      setRequestId(await store?.edit((editor) => editor.create('roadsideRequest', parentId, fields, id)));
    },
  });
  // Each keystroke is saved, since the app may be ended during the call. Only what differs is queued.
  useEffect(() => {
    if (call) mutate({ ...call, landmark: landmark.trim() });
  }, [call, landmark, mutate]);
  return {
    logCall() {
      const isRedial = call?.vehicleId === vehicleId;
      const request = isRedial ? call : { id: newId(), vehicleId, createdAt: new Date().toISOString() };
      setCall({ ...request, type, place: fix });
    },
    requestId,
    error,
  };
}
