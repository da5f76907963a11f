#!/usr/bin/env bash
# Opens port 80, which only proves the domain to certbot and sends everyone else to HTTPS.
# shellcheck source-path=SCRIPTDIR
source "$(dirname "$0")/common.sh"

# Every open app holds two of nginx's connections, and a worker gets only 768 as installed.
sed -i -E '/^worker_rlimit_nofile /d
  s/^worker_processes .*/&\nworker_rlimit_nofile 65536;/
  s/worker_connections [0-9]+;/worker_connections 32768;/' /etc/nginx/nginx.conf

install -d /var/www/certbot
enable_site http
echo "Point $(domain) at this machine. Next: 4-tls.sh"
