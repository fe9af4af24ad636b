export { CampaignsScreen } from './CampaignsScreen';
export { CampaignScreen } from './page/CampaignScreen';
