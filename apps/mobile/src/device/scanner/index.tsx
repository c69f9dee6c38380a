export { default as BarcodeCamera } from './BarcodeCamera';
