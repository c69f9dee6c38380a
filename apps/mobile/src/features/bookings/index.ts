export { BookingsBackground, removeAccountEvents } from './calendar-events';
export { BookingsScreen } from './screens/BookingsScreen';
export { BookServiceScreen } from './screens/BookServiceScreen';
export { useBookingNoteOnDelete, useBookingStatus, useServiceBooking } from './status';
