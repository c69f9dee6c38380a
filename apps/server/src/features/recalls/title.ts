import { sentenceWriter } from './readable-text.ts';

const UNNAMED = 'Safety recall';

/** NHTSA's names for systems and parts, where an owner would use another. */
const PLAIN_NAMES: [RegExp, string][] = [
  [/^SERVICE BRAKES/, 'BRAKES'],
  [/^POWER TRAIN/, 'POWERTRAIN'],
  [/^ENGINE AND ENGINE COOLING/, 'ENGINE'],
  [/^BACK OVER PREVENTION/, 'REAR VIEW'],
  [/^VEHICLE SPEED CONTROL/, 'SPEED CONTROL'],
  [/^LATCHES\/LOCKS/, 'LATCHES AND LOCKS'],
  [/^STRUCTURE/, 'BODY AND FRAME'],
  [/^FUEL SYSTEM/, 'FUEL SYSTEM'],
  [/^ANTILOCK/, 'ANTI-LOCK SYSTEM'],
  [/^(UNKNOWN|OTHER)/, ''],
];
/** Parts that mean little without the one above them, as in "front: driver side". */
const PLACE = /^(FRONT|REAR|LEFT|RIGHT|UPPER|LOWER|(DRIVER|PASSENGER) SIDE|GASOLINE|DIESEL)$/;

const asSentence = sentenceWriter();

function partsOf(component: string): string[] {
  return component
    .toUpperCase()
    .split(':')
    .map(
      (part) => PLAIN_NAMES.find(([name]) => name.test(part.trim()))?.[1] ?? part.trim().replace(/\s*\/\s*/g, ' or '),
    )
    .filter(Boolean);
}

/** "Fuel system: fuel pump" for FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP, or the systems alone if there are several. */
export function recallTitle(components: readonly string[]): string {
  const paths = [...new Set(components)]
    .sort()
    .map(partsOf)
    .filter((parts) => parts.length > 0);
  const systems = [...new Set(paths.map(([system]) => system))];
  if (systems.length === 0) return UNNAMED;
  const parts = new Set(paths.flatMap((path) => path.slice(1).findLast((part) => !PLACE.test(part)) ?? []));
  const title =
    systems.length > 1
      ? systems.slice(0, 3).join(', ')
      : [systems[0], [...parts].slice(0, 2).join(', ')].filter(Boolean).join(': ');
  return asSentence(title.toUpperCase());
}
