import type { ScheduleTemplate } from './endpoints.ts';

/** Guidance for any vehicle, used until the maker's own schedule is known. */
export const GENERAL_SCHEDULE: ScheduleTemplate = {
  source: 'general',
  items: [
    { serviceType: 'oil_change', intervalMiles: 5_000, intervalMonths: 6 },
    { serviceType: 'tire_rotation', intervalMiles: 7_500, intervalMonths: null },
    { serviceType: 'brake_inspection', intervalMiles: 15_000, intervalMonths: 12 },
    { serviceType: 'cabin_air_filter', intervalMiles: 20_000, intervalMonths: 24 },
    { serviceType: 'engine_air_filter', intervalMiles: 30_000, intervalMonths: 36 },
    { serviceType: 'wiper_blades', intervalMiles: null, intervalMonths: 12 },
    { serviceType: 'brake_fluid', intervalMiles: null, intervalMonths: 24 },
    { serviceType: 'transmission_fluid', intervalMiles: 60_000, intervalMonths: null },
    { serviceType: 'coolant', intervalMiles: 100_000, intervalMonths: 60 },
    { serviceType: 'spark_plugs', intervalMiles: 100_000, intervalMonths: null },
  ],
};
