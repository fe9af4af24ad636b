/** The phone's own conventions for dates and numbers, whatever the language of the text. */
export const deviceLocale = new Intl.NumberFormat().resolvedOptions().locale;

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
