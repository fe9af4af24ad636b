import type { PrintablePage } from './printHtml';

let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog for a page of its own, where expo-print would print the app. */
export async function printHtml({ html }: PrintablePage) {
  frame?.remove();
  const page = document.createElement('iframe');
  frame = page;
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  page.srcdoc = html;

  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
