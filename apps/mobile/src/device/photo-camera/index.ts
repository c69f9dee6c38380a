export { default as PhotoCamera } from './PhotoCamera';
