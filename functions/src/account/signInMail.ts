import { SIGN_IN_CODE } from '@pipfold/domain/account/model';
import { palettes } from '@pipfold/domain/look/palettes';
import { MINUTE } from '@pipfold/domain/time';
import type { Mail } from '../core/services';
import { LANGUAGE, signInText } from '../locales/en';

const { subject, heading, footer } = signInText;
const instruction = signInText.instruction(SIGN_IN_CODE.lifetime / MINUTE);

const { page, surface, line, ink, muted, accent, 'accent-tint': tint } = palettes.light;

// Tables and inline styles are all that mail clients agree on.
const layout = (code: string) => `<!doctype html>
<html lang="${LANGUAGE}">
  <body style="margin:0;background:${page};color:${ink};font-family:'IBM Plex Sans',Helvetica,Arial,sans-serif">
    <table role="presentation" width="100%" style="max-width:460px;margin:0 auto;padding:32px 16px">
      <tr><td style="padding:0 4px 16px;font-size:22px;font-weight:700;color:${accent}">Pipfold</td></tr>
      <tr>
        <td style="padding:28px;background:${surface};border:1px solid ${line};border-radius:20px">
          <h1 style="margin:0 0 8px;font-size:20px">${heading}</h1>
          <p style="margin:0 0 20px;font-size:16px;line-height:24px;color:${muted}">${instruction}</p>
          <p style="margin:0;padding:18px;background:${tint};border-radius:16px;color:${accent};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
        </td>
      </tr>
      <tr><td style="padding:16px 4px;font-size:13px;line-height:20px;color:${muted}">${footer}</td></tr>
    </table>
  </body>
</html>`;

export const signInMail = (to: string, code: string): Mail => ({
  to,
  subject: subject(code),
  text: `${heading}: ${code}\n\n${instruction}\n\n${footer}\n`,
  html: layout(code),
});
