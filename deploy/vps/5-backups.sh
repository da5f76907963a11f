#!/usr/bin/env bash
# Backs the database up now and every night.
# shellcheck source-path=SCRIPTDIR
source "$(dirname "$0")/common.sh"

install -m 644 "$here"/systemd/steka-backup.{service,timer} /etc/systemd/system/
systemctl daemon-reload
systemctl enable --now steka-backup.timer
systemctl start steka-backup.service
echo "Backups go to $backups. Copy them to another machine. Next: 6-health.sh"
