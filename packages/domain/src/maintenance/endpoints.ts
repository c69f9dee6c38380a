import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../contract/endpoint.ts';
import { serviceTypeSchema } from './service-types.ts';

const templateItemSchema = z.object({
  serviceType: serviceTypeSchema,
  intervalMiles: z.int().min(1).nullable(),
  intervalMonths: z.int().min(1).nullable(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

export const scheduleTemplateSchema = z.object({
  /** `general` is guidance for any such vehicle, used where the maker has given no schedule. */
  source: z.enum(['maker', 'general']),
  items: z.array(templateItemSchema),
  /** What the maker gives this model with each powertrain, so that a phone can follow a correction with no signal. */
  makerItemsByPowertrain: z.record(z.string(), z.array(templateItemSchema)).optional(),
});
export type ScheduleTemplate = z.infer<typeof scheduleTemplateSchema>;

export const maintenanceEndpoints = {
  getScheduleTemplate: {
    method: 'GET',
    path: '/vehicles/:id/schedule',
    summary: "The maintenance schedule for a vehicle's make, model, year, powertrain and drive",
    params: idParamsSchema,
    reply: scheduleTemplateSchema,
  },
} satisfies Record<string, Endpoint>;
