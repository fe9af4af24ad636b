export { StampEditorScreen } from './StampEditorScreen';
