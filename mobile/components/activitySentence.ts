import type { MemberEvent } from '@pipfold/domain/activity/model';
import { t } from 'i18next';

/** What happened, worded without a subject so that it suits the member and the shop alike. */
export function activitySentence(event: MemberEvent): string {
  switch (event.kind) {
    case 'joined':
    case 'left':
    case 'checkedIn':
      return t(`activity.sentence.${event.kind}`);
    case 'visited':
      return t(event.first ? 'activity.sentence.firstVisit' : 'activity.sentence.visited');
    case 'collected':
    case 'redeemed':
      return t(`activity.sentence.${event.kind}`, { title: event.title });
    case 'stamped': {
      const { stamps, stampsRequired, title } = event;
      return t('activity.sentence.stamped', { stamps, stampsRequired, title });
    }
    case 'rewarded':
      return t('activity.sentence.rewarded', { reward: event.reward });
    case 'pointsAdjusted': {
      const change = event.points > 0 ? 'pointsAdded' : 'pointsDeducted';
      return t(`activity.sentence.${change}`, { reason: event.reason });
    }
    case 'undone':
      return t(`activity.sentence.undone.${event.undid}`, { title: event.title });
  }
}

/** The points that an event gave or took. */
export const pointsOf = (event: MemberEvent) => ('points' in event ? event.points : 0);
