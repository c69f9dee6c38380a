import { readSentModels } from '@companion/client';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLocalQuery } from '@/shared/use-local-query';

/** Asks again for a vehicle's recalls, manuals and schedule once the server has its corrected make or model. */
export function DetailsBackground(): null {
  const queries = useQueryClient();
  const sent = useLocalQuery({ key: ['sent models'], watch: ['vehicle'], read: readSentModels }).data;
  const seen = useRef(sent);
  useEffect(() => {
    const before = seen.current ?? {};
    seen.current = sent;
    for (const [id, name] of Object.entries(sent ?? {})) {
      if (name === null || before[id] === undefined || before[id] === name) continue;
      const ofVehicle = { predicate: ({ queryKey }: Query) => queryKey.includes(id) };
      // A call that is under way may have been answered for the old name.
      void queries.cancelQueries(ofVehicle).then(() => queries.invalidateQueries(ofVehicle));
    }
  }, [queries, sent]);
  return null;
}
