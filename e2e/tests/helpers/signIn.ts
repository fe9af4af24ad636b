import { expect } from '../../harness/test';

/** From the sign-in screen, asks for a code and reads it from the caught mail. */
export async function askForCode(page, desk, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
  return (await desk.mail(email)).at(-1).text.match(/\d{6}/)[0];
}

export async function signInByCode(page, desk, email) {
  const code = await askForCode(page, desk, email);
  await page.getByLabel('Sign-in code').pressSequentially(code);
}
