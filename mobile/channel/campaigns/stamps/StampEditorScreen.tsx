import { CampaignEditor } from '../editor/CampaignEditor';
import { stampCardUi } from './stampCardUi';

/** Makes a stamp card in three steps and a review. */
export const StampEditorScreen = () => <CampaignEditor ui={stampCardUi} />;
