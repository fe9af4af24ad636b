export { AutomationScreen } from './AutomationScreen';
