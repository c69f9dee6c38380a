import { localDay, type DecodedVin, type EndpointReply, type Endpoints, type NewVehicle } from '@companion/domain';
import { skipToken, useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { useAccount, useMakerProfile } from '@/shared/app-state';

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

/** Gives the vehicle's id, which is an existing one's for a duplicate. Every retry for a VIN sends the same id. */
export function useSaveNewVehicle(): UseMutationResult<string, Error, Omit<NewVehicle, 'id'>> {
  const account = useAccount();
  const [ids] = useState(() => new Map<string, string>());
  return useMutation({
    async mutationFn(vehicle) {
      const id = ids.get(vehicle.vin) ?? newId();
      ids.set(vehicle.vin, id);
      const body = { ...vehicle, id, odometerDate: localDay(new Date()) };
      return (await account.online((api) => api.addVehicle({ body }))).id;
    },
  });
}
