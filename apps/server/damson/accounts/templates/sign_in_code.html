<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>Your Damson sign-in code</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f3f5; color: #171717">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 480px; font-family: Lexend, Helvetica, Arial, sans-serif"
    >
      <tr>
        <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #4c1d95">
          <span style="color: #ffffff; font-size: 22px; font-weight: 700">Damson</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 8px; font-size: 24px">Your sign-in code</h1>
          <p style="margin: 0 0 20px; font-size: 16px; line-height: 24px">
            Enter it in the app within {{ lifetime_minutes }} minutes. It works once.
          </p>
          <p
            style="
              margin: 0 0 20px;
              padding: 18px 0;
              border-radius: 12px;
              background: #f1ebfd;
              color: #6d28d9;
              font-size: 36px;
              font-weight: 700;
              letter-spacing: 8px;
              text-align: center;
            "
          >
            {{ code }}
          </p>
          <p style="margin: 0; color: #666670; font-size: 14px; line-height: 21px">
            Keep the code to yourself: our staff will never ask for it. If you didn't ask for a code, you can
            ignore this e-mail. Nobody can sign in without it.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
