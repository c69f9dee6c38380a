import { markedRecords, readOdometer, readOdometerLog } from '@companion/client';
import { historyCsv, historyHtml } from '@companion/client/history-import';
import { describeVehicle, localDay } from '@companion/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sharePdf } from '@/device/pdf';
import { shareFile } from '@/device/share';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';

export interface ExportChoice {
  format: 'pdf' | 'csv';
  withCosts: boolean;
  withNotes: boolean;
}

export function useExport(vehicle: OwnedVehicle): UseMutationResult<void, Error, ExportChoice> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn({ format, ...contents }) {
      const records = markedRecords(await readOdometerLog(await store.db(), vehicle.id));
      const odometer = await readOdometer(store, vehicle);
      const today = localDay(new Date());
      const name = `${describeVehicle(vehicle).slice(0, 80)} service history ${today}`.replace(/\W+/g, '-');
      if (format === 'pdf')
        await sharePdf({ name, html: historyHtml({ vehicle, odometer, records, today, ...contents }) });
      else await shareFile({ name: `${name}.csv`, type: 'text/csv', bytes: historyCsv(vehicle.vin, records) });
    },
  });
}
