import {
  localDay,
  suggestedNickname,
  odometerDoubt,
  type DecodedVin,
  type EndpointReply,
  type Endpoints,
  type NewVehicle,
} from '@companion/domain';
import { skipToken, useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { useAccount, useMakerProfile } from '@/shared/app-state';
import { confirmDespite } from '@/shared/confirm-odometer';
import type { OwnedVehicle } from '@/shared/queries';
import { settleTypedDetails } from './already-added';
import type { VehicleDetails } from './details-form';

export function useDecodedVin(vin: string | undefined): UseQueryResult<DecodedVin> {
  const { id, api } = useAccount();
  return useQuery({
    queryKey: [id, 'decoded VIN', vin],
    queryFn: vin ? () => api.decodeVin({ params: { vin } }) : skipToken,
    staleTime: Infinity,
  });
}

export function useSampleVins(): UseQueryResult<EndpointReply<Endpoints['listSampleVins']>> {
  const { id, api } = useAccount();
  return useQuery({
    queryKey: [id, 'sample VINs'],
    queryFn: () => api.listSampleVins(),
    enabled: useMakerProfile().sample,
  });
}

interface VehicleSaving {
  /** Gives false when the owner goes back to the form. */
  saving: UseMutationResult<boolean, Error, { vin: string; decoded: DecodedVin; typed: VehicleDetails }>;
  isFromThisForm: (vehicle: OwnedVehicle) => boolean;
}

/** Every try for a VIN sends the same id, which also tells this form's vehicle from another phone's. */
export function useSaveNewVehicle(): VehicleSaving {
  const account = useAccount();
  const [ids, setIds] = useState<Record<string, string>>({});
  const inGarage = async (vin: string): Promise<OwnedVehicle | undefined> =>
    (await account.store.list('vehicle')).find((vehicle) => vehicle.vin === vin);

  async function add(body: NewVehicle): Promise<OwnedVehicle> {
    await account.online((api) => api.addVehicle({ body }));
    const vehicle = await inGarage(body.vin);
    if (!vehicle) throw new Error('This vehicle was deleted on another phone just now.');
    return vehicle;
  }

  const saving: VehicleSaving['saving'] = useMutation({
    async mutationFn({ vin, decoded, typed }) {
      const id = ids[vin] ?? newId();
      setIds({ ...ids, [vin]: id });
      const [today, saved, modelYear] = [localDay(new Date()), await inGarage(vin), decoded.year];
      const first = { ...typed, date: today };
      const doubt = modelYear ? odometerDoubt(first, { known: [], unit: typed.odometerUnit, modelYear, today }) : null;
      if (!saved && !(await confirmDespite(doubt))) return false;
      const { corrections, ...given } = typed;
      const vehicle = saved ?? (await add({ ...given, ...corrections, vin, id, odometerDate: today }));
      const arrival = {
        vehicle,
        typed,
        isFromThisForm: vehicle.id === id,
        suggestedNickname: suggestedNickname(decoded),
      };
      return settleTypedDetails(account.store, arrival);
    },
  });
  return { saving, isFromThisForm: ({ id, vin }) => ids[vin] === id };
}
