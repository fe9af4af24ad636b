import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS ignores a page's own `@page` margins.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export type PrintablePage = { name: string; html: string };

/** Makes a PDF called `name` and offers it through the share sheet, which can also print it. */
export async function printHtml({ name, html }: PrintablePage) {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const pdf = new File(Paths.cache, name);
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
