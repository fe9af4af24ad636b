export const IMAGE_LIMITS = {
  /** The most that may be uploaded. */
  megabytes: 5,
  /** The longer side of a stored image, in pixels. */
  side: 1280,
  storedBytes: 300_000,
} as const;

const BASE64_CHARACTERS_PER_BYTE = 4 / 3;

export const fitsUpload = (base64: string) =>
  base64.length <= IMAGE_LIMITS.megabytes * 2 ** 20 * BASE64_CHARACTERS_PER_BYTE;
