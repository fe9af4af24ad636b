import { MEMBER_QR } from './till';

export const walletCards = (page) => page.getByRole('button', { name: /No\. \d{6}/ });

export const memberQrOn = (page) => page.getByRole('img', { name: MEMBER_QR });

export const storedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));
