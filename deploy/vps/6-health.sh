#!/usr/bin/env bash
# Checks a running server and changes nothing. Fails if any check does.
# shellcheck source-path=SCRIPTDIR
source "$(dirname "$0")/common.sh"

failed=0
verify() {
  if "${@:2}" >/dev/null; then
    echo "ok      $1"
  else
    echo "FAILED  $1"
    failed=1
  fi
}

verify 'pm2 is running' systemctl is-active steka
verify 'the API and its database answer' await_health "http://127.0.0.1:$(setting PORT)"
verify 'the public address answers' await_health "$(setting PUBLIC_URL)"
verify 'the certificate lasts another week' \
  openssl x509 -checkend 604800 -in "/etc/letsencrypt/live/$(domain)/cert.pem"
verify 'the last backup is under 26 hours old' \
  test -n "$(find "$backups" -name '*.jsonl.gz' -mmin -1560)"
verify 'the disk is under 90% full' \
  test "$(df --output=pcent /var/lib/postgresql | tr -dc 0-9)" -lt 90
# Steka works without mail, so this fails nothing.
if [[ -n $(setting SMTP_URL) ]]; then
  echo 'ok      SMTP_URL is set'
else
  echo "WARNING SMTP_URL is not set in $settings, so no email is sent."
  echo '        A player whose app is closed can miss a request, a result to confirm, or "Still on?" and with it'
  echo '        their seat. Nobody can verify their email, and a forgotten password needs a moderator.'
fi
if [[ -z $(setting OPERATOR_NAME) || -z $(setting CONTACT_EMAIL) ]]; then
  echo "WARNING Set OPERATOR_NAME and CONTACT_EMAIL in $settings, or players cannot write to you."
fi
exit "$failed"
