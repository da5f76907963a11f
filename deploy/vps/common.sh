# shellcheck shell=bash disable=SC2034
# Sourced by every step.
set -euo pipefail

here=$(cd "$(dirname "${BASH_SOURCE[0]}")" && pwd)
settings=/etc/steka/steka.env
home=/opt/steka
backups=/var/backups/steka

stop() {
  echo "$1" >&2
  exit 1
}

setting() {
  sed -n "s/^$1=//p" "$settings" | tail -n 1
}

domain() {
  setting PUBLIC_URL | sed 's|^https://||; s|/$||'
}

# Waits up to a minute for the API at an origin to report that it and its database answer.
await_health() {
  curl --fail --silent --show-error --output /dev/null --max-time 5 \
    --retry 30 --retry-delay 2 --retry-all-errors "$1/api/v1/health"
}

# Enables nginx/NAME.conf. One that nginx refuses is disabled again, so that nginx can still restart.
enable_site() {
  local site=/etc/nginx/conf.d/steka-$1.conf
  sed "s/@DOMAIN@/$(domain)/g; s/@PORT@/$(setting PORT)/g" "$here/nginx/$1.conf" >"$site"
  if ! nginx -t; then
    mv "$site" "$site.refused"
    stop "nginx refused the site. It is kept as $site.refused."
  fi
  systemctl reload-or-restart nginx
}

[[ $EUID -eq 0 ]] || stop "Run this as root: sudo $0"
