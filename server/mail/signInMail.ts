// The words and look of the sign-in mail. Nothing that a person typed goes into its body.
import { MAIL_MINUTES } from '@core/api/auth';
import type { Mail } from './mailer';

const SMALL_PRINT =
  `The code or the link works once, for ${MAIL_MINUTES} minutes. ` +
  'If you did not ask to sign in, you can ignore this mail.';

export function signInMail({ to, code, link }: { to: string; code: string; link: string }): Mail {
  const text = `Your Tuckwell sign-in code is ${code}

Or open this link on the device that you want to sign in on:
${link}

${SMALL_PRINT}
`;
  const html = `<!doctype html>
<html lang="en">
<head><meta name="viewport" content="width=device-width"><title>Sign in to Tuckwell</title></head>
<body style="margin:0;padding:24px 12px;background:#f4f4f5;color:#17181a;font:16px/1.5 system-ui,Arial,sans-serif">
  <div style="max-width:420px;margin:0 auto;background:#ffffff;border:1px solid #dcdde0;border-radius:12px;overflow:hidden">
    <div style="padding:16px 28px;background:#17181a;color:#ffffff;font-size:20px;font-weight:700">Tuckwell</div>
    <div style="padding:28px">
      <p style="margin:0">Your sign-in code is</p>
      <p style="margin:0 0 20px;font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
      <p style="margin:0 0 12px">Or sign in on this device:</p>
      <a href="${link}" style="display:inline-block;padding:12px 24px;border-radius:8px;background:#17181a;color:#ffffff;font-weight:600;text-decoration:none">Sign in to Tuckwell</a>
      <p style="margin:24px 0 0;color:#5c5f66;font-size:14px">${SMALL_PRINT}</p>
    </div>
  </div>
</body>
</html>
`;
  return { to, subject: `${code} is your Tuckwell sign-in code`, text, html };
}
