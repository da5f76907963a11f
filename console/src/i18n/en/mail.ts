export const mail = {
  off: 'This server sends no email',
  offText:
    'A player whose app is closed can miss a request, a result to confirm, or “Still on?” and with it their seat. Nobody can verify their email, and a forgotten password needs a moderator. Ask the operator to set SMTP_URL.',
};
