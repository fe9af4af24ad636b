export { PipScreen } from './PipScreen';
