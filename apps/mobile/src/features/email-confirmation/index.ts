export { ConfirmEmailNotice } from './ConfirmEmailNotice';
