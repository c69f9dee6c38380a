import { formatCount, SERVICE_TYPE_LABELS, serviceKey, type Powertrain } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { readCsv, replaceDataset, type ImportFile } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { exactModelKey, isKnownModel } from '../vin/index.ts';
import { scheduleFile } from './schedule-file.ts';
import { scheduleList } from './tables.ts';

const MAX_ROWS = 200_000;
const MAX_SERVICES_PER_MODEL = 100;

export interface ScheduleImport {
  rowCount: number;
  /** Names that are loaded, but may be misspelled. */
  unknownModels: string[];
  unknownServices: string[];
}

interface Span {
  line: number;
  powertrain: Powertrain | null;
  firstYear: number;
  lastYear: number;
}

/** Gives a check that says what is wrong with a row, given the rows that it has accepted before. */
function conflictFinder(): (vehicle: string, serviceType: string, span: Span) => string | undefined {
  const byVehicle = new Map<string, Map<string, Span[]>>();
  return (vehicle, serviceType, span) => {
    const services = byVehicle.get(vehicle) ?? new Map<string, Span[]>();
    const spans = services.get(serviceKey(serviceType)) ?? [];
    const earlier = spans.find(
      (other) =>
        other.powertrain === span.powertrain && other.firstYear <= span.lastYear && span.firstYear <= other.lastYear,
    );
    if (earlier) return `Line ${earlier.line} already gives this service for one of these model years.`;
    if (spans.length === 0 && services.size === MAX_SERVICES_PER_MODEL) {
      return `A model may have at most ${MAX_SERVICES_PER_MODEL} services.`;
    }
    spans.push(span);
    byVehicle.set(vehicle, services.set(serviceKey(serviceType), spans));
    return undefined;
  };
}

export async function importSchedules(context: ServerContext, file: ImportFile): Promise<ScheduleImport> {
  const findConflict = conflictFinder();
  const unknownModels = new Set<string>();
  const unknownServices = new Set<string>();

  const { rowCount } = await replaceDataset(context, scheduleList, file, async (add) => {
    let count = 0;
    for await (const { line, row } of readCsv(file, scheduleFile(context.profile.makes))) {
      const { make, years, ...item } = row;
      const model = exactModelKey(make, row.model);
      const conflict = findConflict(`${make} ${model}`, row.serviceType, {
        line,
        powertrain: row.powertrain,
        ...years,
      });
      if (conflict) {
        file.reject(line, conflict);
        continue;
      }
      if (++count > MAX_ROWS) throw new OperatorError(`It has over ${formatCount(MAX_ROWS)} rows.`);
      if (!isKnownModel(make, row.model)) unknownModels.add(`${make} ${row.model}`);
      if (!Object.hasOwn(SERVICE_TYPE_LABELS, row.serviceType)) unknownServices.add(row.serviceType);
      await add('schedule_items', { ...item, ...years, make, model, line });
    }
    return { rowCount: count, asOf: null, facts: null };
  });
  return { rowCount, unknownModels: [...unknownModels], unknownServices: [...unknownServices] };
}
