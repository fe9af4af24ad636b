export { ActivityLogScreen } from '../activity/ActivityLogScreen';
export { ReportsScreen } from './ReportsScreen';
