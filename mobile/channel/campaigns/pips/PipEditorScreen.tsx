import { CampaignEditor } from '../editor/CampaignEditor';
import { pipUi } from './pipUi';

/** From an idea to a sent pip in three steps. */
export const PipEditorScreen = () => <CampaignEditor ui={pipUi} />;
