import { daysBetween, type CalendarDay } from '../basics/calendar-day.ts';
import type { Recall, RecallCheck } from './endpoints.ts';

export const RECALL_DATA_FRESH_DAYS = 7;

export interface RecallStanding {
  /** Listed for this very vehicle and not yet repaired, whether or not a remedy exists. */
  open: Recall[];
  mayApply: Recall[];
  remedied: Recall[];
  /** The most urgent unrepaired recall that says not to drive, or to park outside. */
  warning: Recall | undefined;
  /** The only case in which the app may say "No open recalls." */
  isClear: boolean;
  isDataOld: boolean;
}

export function recallStanding({ checked, dataAsOf, recalls }: RecallCheck, today: CalendarDay): RecallStanding {
  const unrepaired = recalls.filter(({ status }) => status !== 'remedied');
  const open = unrepaired.filter(({ match }) => match === 'vin');
  const mayApply = unrepaired.filter(({ match }) => match === 'model');
  const surestFirst = [...open, ...mayApply];
  return {
    open,
    mayApply,
    remedied: recalls.filter(({ status }) => status === 'remedied'),
    warning: surestFirst.find((recall) => recall.doNotDrive) ?? surestFirst.find((recall) => recall.parkOutside),
    isClear: checked && unrepaired.length === 0,
    isDataOld: dataAsOf !== null && daysBetween(dataAsOf, today) > RECALL_DATA_FRESH_DAYS,
  };
}
