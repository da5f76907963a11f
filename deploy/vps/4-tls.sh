#!/usr/bin/env bash
# Gets a Let's Encrypt certificate, which certbot's own timer renews, and serves Steka on port 443.
# shellcheck source-path=SCRIPTDIR
source "$(dirname "$0")/common.sh"

[[ ${1:-} == *@* ]] ||
  stop "Give an address for the Let's Encrypt account. This accepts its terms: sudo $0 you@example.org"

certbot certonly --non-interactive --keep-until-expiring --agree-tos --email "$1" \
  --webroot --webroot-path /var/www/certbot --cert-name "$(domain)" --domain "$(domain)" \
  --deploy-hook 'systemctl reload nginx'
enable_site https
echo "Steka is at $(setting PUBLIC_URL). Next: 5-backups.sh"
