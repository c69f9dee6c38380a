export { removeAccountEvents } from './calendar-events';
export { BookingsBackground } from './components/BookingsBackground';
export { BookingsScreen } from './screens/BookingsScreen';
export { BookServiceScreen } from './screens/BookServiceScreen';
export { readBookingNoteOnDelete, useBookingStatus, useServiceBooking } from './status';
