export { PinPlot as PinMap } from './PinPlot';
