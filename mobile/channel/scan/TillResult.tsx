import { View } from 'react-native';
import { CouponToRedeem } from './CouponToRedeem';
import { GuestActions } from './GuestActions';
import { GuestHeader } from './GuestHeader';
import { Stranger } from './Stranger';
import { guestAt, type Till, type TillEvent } from './till';
import { Verdict } from './Verdict';

type Props = { till: Till; busy: boolean; report: (event: TillEvent) => void };

/** One customer's turn: the last verdict, and what can be done for them. */
export function TillResult({ till, busy, report }: Props) {
  const { scanned, outcome, ofTurn } = till;
  const guest = guestAt(till);
  const redeemed = ofTurn.some(({ kind }) => kind === 'redeemed');

  return (
    <View className="gap-3">
      {outcome ? (
        <Verdict outcome={outcome} guestName={guest?.displayName} busy={busy} />
      ) : (
        guest && <GuestHeader guest={guest} />
      )}
      {scanned?.kind === 'stranger' && <Stranger memberCode={scanned.memberCode} report={report} />}
      {scanned?.kind === 'coupon' && (
        <CouponToRedeem coupon={scanned.coupon} redeemed={redeemed} report={report} />
      )}
      {guest && (
        <GuestActions
          key={guest.userId}
          guest={guest}
          underCoupon={scanned?.kind === 'coupon'}
          report={report}
        />
      )}
    </View>
  );
}
