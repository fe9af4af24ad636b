export { PipEditorScreen } from './PipEditorScreen';
export { RecipientsScreen } from './results/RecipientsScreen';
