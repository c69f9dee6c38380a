import { z } from 'zod';
import { calendarDaySchema } from '../basics/calendar-day.ts';
import { idParamsSchema, type Endpoint } from '../contract/endpoint.ts';

export const recallStatusSchema = z.enum(['open', 'remedied', 'remedy_not_available']);

export const recallSchema = z.object({
  /** Stable for one vehicle's recall, so a booking can name it. */
  id: z.string(),
  campaignCode: z.string(),
  title: z.string(),
  reportedOn: calendarDaySchema.nullable(),
  defect: z.string(),
  risk: z.string(),
  remedy: z.string(),
  /** Null when unknown, as it always is for a match by model. */
  partsAvailable: z.boolean().nullable(),
  status: recallStatusSchema,
  /** `vin`: the maker lists this very vehicle. `model`: the campaign covers its model and year, so it may apply. */
  match: z.enum(['vin', 'model']),
  doNotDrive: z.boolean(),
  parkOutside: z.boolean(),
  sample: z.boolean(),
});
export type Recall = z.infer<typeof recallSchema>;

export const recallCheckSchema = z.object({
  /** False when the server's data cannot speak for this vehicle. An empty list then proves nothing. */
  checked: z.boolean(),
  dataAsOf: calendarDaySchema.nullable(),
  /** The answer comes from sample data and says nothing about a real vehicle. */
  sample: z.boolean(),
  recalls: z.array(recallSchema),
});
export type RecallCheck = z.infer<typeof recallCheckSchema>;

export const recallEndpoints = {
  checkRecalls: {
    method: 'GET',
    path: '/vehicles/:id/recalls',
    summary: "A vehicle's recalls, most urgent first",
    params: idParamsSchema,
    reply: recallCheckSchema,
  },
} satisfies Record<string, Endpoint>;
