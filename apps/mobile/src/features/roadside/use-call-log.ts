import type { HelpType } from '@companion/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { newId } from '@/device/ids';
import type { LocationState } from '@/device/location';
import { useAppState } from '@/shared/app-state';

/** A landmark is saved at a pause and on leaving, or each keystroke would be queued for sync. */
const TYPING_PAUSE_MS = 1_000;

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
}

export interface CallLog {
  logCall(): void;
  /** Set once the request is saved. */
  requestId: string | undefined;
  error: unknown;
}

/** One request for each visit and vehicle, however often the driver dials. A later fix or landmark joins it. */
export function useCallLog({ vehicleId, type, location, landmark }: Situation): CallLog {
  const store = useAppState((state) => state.account?.store);
  const [call, setCall] = useState<Call>();
  const [requestId, setRequestId] = useState<string>();
  // An old fix may be from miles back, so it is not recorded as the place.
  const fix = location.status === 'found' ? location.fix : undefined;
  const { mutate, error } = useMutation({
    async mutationFn({ id, vehicleId: parentId, ...dialled }: Call) {
      const fields = { ...dialled, lat: fix?.lat, lng: fix?.lng, landmark: landmark.trim() };
      setRequestId(await store?.edit((editor) => editor.create('roadsideRequest', parentId, fields, id)));
    },
  });
  const write = useEffectEvent(() => call && mutate(call));
  const hasFix = fix !== undefined;
  useEffect(() => write(), [call, hasFix]);
  useEffect(() => {
    const pause = setTimeout(() => write(), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [landmark]);
  useEffect(() => () => write(), []);
  return {
    logCall() {
      const isRedial = call?.vehicleId === vehicleId;
      setCall(isRedial ? { ...call, type } : { id: newId(), vehicleId, type, createdAt: new Date().toISOString() });
    },
    requestId,
    error,
  };
}
