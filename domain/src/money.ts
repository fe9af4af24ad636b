type MoneyProblem = 'amountInvalid' | 'amountTooPrecise' | 'amountAmbiguous';

// Twelve digits and three decimals still make a safe integer.
const MOST_WHOLE_DIGITS = 12;

/** "1234.5" or ",5": digits with at most one separator, which marks the decimals. */
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** "1,234.5", "1.234,5" or "1 234": one separator between thousands, another before decimals. */
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

// Not asked of `Intl`: engines disagree, and a stored amount has to mean the same on all of them.
const NO_DECIMALS = `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW
  LAK LBP MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER`.split(/\s+/);
const THREE_DECIMALS = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** How many decimals a currency has: 2 for dollars, 0 for yen. */
export function decimalsOf(currency: string) {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/**
 * A typed amount above zero in whole minor units, or what is wrong with it. A comma and a point
 * are read alike, so the form and the server agree whatever the phone's region.
 */
export function parseMoney(typed: string, currency: string): number | MoneyProblem {
  const text = typed
    .normalize('NFKC')
    .replace(/^\s*\p{Sc}|\p{Sc}\s*$/u, '')
    .trim();
  const decimals = decimalsOf(currency);
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);

  // "1,250" is thousands of yen and decimals of a dinar, but in dollars it could be either.
  if (plain && grouped && decimals === 2) return 'amountAmbiguous';
  const readsAsGrouped = grouped && (!plain || decimals === 0);
  const whole = (readsAsGrouped ? grouped[1] : plain?.[1])?.replace(/\D/g, '');
  const fraction = ((readsAsGrouped ? grouped[3] : plain?.[2]) ?? '').replace(/0+$/, '');

  if (whole === undefined || whole.length > MOST_WHOLE_DIGITS) return 'amountInvalid';
  if (fraction.length > decimals) return 'amountTooPrecise';
  return Number(whole + fraction.padEnd(decimals, '0')) || 'amountInvalid';
}
