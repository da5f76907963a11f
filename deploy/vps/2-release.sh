#!/usr/bin/env bash
# Builds this checkout, backs the database up and moves the processes to the new release one by one.
# shellcheck source-path=SCRIPTDIR
source "$(dirname "$0")/common.sh"

release=$home/releases/$(date -u +%Y%m%dT%H%M%SZ)
install -d "$release"
(cd "$here/../.." && npm pack --silent --pack-destination "$release")
npm install --prefix "$release" --no-audit --no-fund "$release"/steka-*.tgz

if [[ -e $home/current ]]; then
  steka backup "$backups/before-$(basename "$release").jsonl.gz"
fi
ln -sfn "$release" "$home/current"
install -m 755 "$here/steka" /usr/local/bin/steka
install -m 644 "$here/pm2.config.cjs" "$home/pm2.config.cjs"
install -m 644 "$here/systemd/steka.service" /etc/systemd/system/
systemctl daemon-reload
systemctl enable steka
systemctl reload-or-restart steka

await_health "http://127.0.0.1:$(setting PORT)" ||
  stop 'The server does not answer. Its log is /var/log/steka/server.log.'

find "$home/releases" -mindepth 1 -maxdepth 1 | sort | head -n -5 | xargs -r rm -rf
echo "$release is running. Next, on a new server: 3-nginx.sh"
