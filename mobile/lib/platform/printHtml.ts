import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Makes a PDF of a page and offers it through the share sheet, which can also print it. */
export async function printHtml(html: string) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
