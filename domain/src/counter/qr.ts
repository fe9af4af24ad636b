/** What a Pipfold QR code says. */
export type QrContent =
  { kind: 'member'; memberCode: string } | { kind: 'coupon'; instanceId: string; nonce: string };

export const memberQr = (memberCode: string) => `pipfold:m:${memberCode}`;

export const couponQr = (instanceId: string, nonce: string) => `pipfold:c:${instanceId}:${nonce}`;

/** The content of a scanned code, or null if it is not one of ours. */
export function readQr(text: string): QrContent | null {
  const [, memberCode] = /^pipfold:m:([A-Za-z0-9]{1,64})$/.exec(text) ?? [];
  if (memberCode) return { kind: 'member', memberCode };

  const [, instanceId, nonce] =
    /^pipfold:c:([A-Za-z0-9][\w-]{0,127}):([A-Za-z0-9]{1,64})$/.exec(text) ?? [];
  return instanceId && nonce ? { kind: 'coupon', instanceId, nonce } : null;
}
