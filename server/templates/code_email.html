<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Homestand code</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f7f5f1">
    <div style="max-width: 440px; margin: 0 auto; font: 16px/1.5 Helvetica, Arial, sans-serif">
      <div style="padding: 18px 24px; background: #16304f; border-bottom: 3px solid #c9973f">
        <strong style="font-size: 22px; color: #ffffff">Homestand</strong>
      </div>
      <div style="padding: 24px; background: #ffffff; color: #17191c">
        <p style="margin: 0">Your code is</p>
        <p style="margin: 4px 0 12px; font-size: 36px; font-weight: bold; letter-spacing: 6px">
          {{ code }}
        </p>
        <p>Enter it in the app within {{ lifetime_minutes }} minutes. It works once.</p>
        <p style="margin: 0; font-size: 14px; color: #69635b">
          If you didn't ask for this code, you can ignore this e-mail.
        </p>
      </div>
    </div>
  </body>
</html>
