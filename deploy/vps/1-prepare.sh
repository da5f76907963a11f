#!/usr/bin/env bash
# Installs Node 24, pm2, PostgreSQL, nginx and certbot, and creates the user, the database and the settings.
# shellcheck source-path=SCRIPTDIR
source "$(dirname "$0")/common.sh"

if [[ ! -f $settings && ! ${1:-} =~ ^[a-z0-9-]+(\.[a-z0-9-]+)+$ ]]; then
  stop "Name the server's domain, in lower case: sudo $0 steka.example.org"
fi

export DEBIAN_FRONTEND=noninteractive
apt-get update
apt-get install -y ca-certificates curl postgresql nginx certbot logrotate

curl -fsS --create-dirs -o /etc/apt/keyrings/nodesource.asc \
  https://deb.nodesource.com/gpgkey/nodesource-repo.gpg.key
chmod 755 /etc/apt/keyrings
echo 'deb [signed-by=/etc/apt/keyrings/nodesource.asc] https://deb.nodesource.com/node_24.x nodistro main' \
  >/etc/apt/sources.list.d/nodesource.list
apt-get update
apt-get install -y 'nodejs=24.*'
command -v pm2 >/dev/null || npm install --global pm2

id steka &>/dev/null || useradd --system --create-home --home-dir /var/lib/steka --shell /usr/sbin/nologin steka
install -d "$home/releases"
install -d -o steka -g steka -m 700 "$backups" /var/log/steka
install -m 644 "$here/logrotate.conf" /etc/logrotate.d/steka

# The server signs in over the local socket as its own system user, so the database has no password.
systemctl enable --now postgresql
(cd / && runuser -u postgres -- psql --quiet -v ON_ERROR_STOP=1) <<'SQL'
select 'create role steka login' where not exists (select from pg_roles where rolname = 'steka') \gexec
select 'create database steka owner steka encoding ''UTF8'' template template0'
  where not exists (select from pg_database where datname = 'steka') \gexec
SQL

if [[ ! -f $settings ]]; then
  install -D -g steka -m 640 "$here/steka.env" "$settings"
  sed -i "s/@DOMAIN@/$1/" "$settings"
fi
echo "Ready. The settings are in $settings. Next: 2-release.sh"
