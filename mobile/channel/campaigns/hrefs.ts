import type { Audience } from '@pipfold/domain/audiences/model';
import type { Campaign, CampaignKind } from '@pipfold/domain/campaigns/model';
import type { Href } from 'expo-router';

const EDITORS = {
  pip: '/office/pip-editor',
  coupon: '/office/coupon-editor',
  stampCard: '/office/stamp-editor',
} as const;

export type EditorParams = {
  /** The draft to open, or the id that a new one is to have. */
  id?: string;
  /** The audience to start from, as JSON. */
  audience?: string;
  /** The coupon that a new pip starts with. */
  coupon?: string;
  /** Goes back after Publish, to the editor that opened this one. */
  then?: 'back';
};

export const editorHref = (kind: CampaignKind, params: EditorParams): Href => ({
  pathname: EDITORS[kind],
  params,
});

export const newCampaignHref = (kind: CampaignKind, audience?: Audience) =>
  editorHref(kind, audience ? { audience: JSON.stringify(audience) } : {});

export const campaignPageHref = (campaignId: string): Href => `/office/campaign/${campaignId}`;

/** A draft opens in its editor, and any other campaign on its page. */
export const campaignHref = ({ id, kind, status }: Pick<Campaign, 'id' | 'kind' | 'status'>) =>
  status === 'draft' ? editorHref(kind, { id }) : campaignPageHref(id);
