const {availableParallelism} = require('node:os');

module.exports = {
  apps: [
    {
      name: 'steka',
      script: '/opt/steka/current/node_modules/steka/backend/dist/cli.js',
      args: 'serve',
      // Each process reads the file as it starts, so pm2 stores no secret and a reload takes up a change.
      node_args: '--env-file=/etc/steka/steka.env',
      env: {NODE_ENV: 'production'},
      exec_mode: 'cluster',
      // Two at least, so that one answers while the other restarts.
      instances: Math.min(Math.max(availableParallelism(), 2), 4),
      // A start may run migrations, and a stop finishes the requests in flight.
      listen_timeout: 120_000,
      kill_timeout: 20_000,
      exp_backoff_restart_delay: 200,
      merge_logs: true,
      out_file: '/var/log/steka/server.log',
      error_file: '/var/log/steka/server.log',
    },
  ],
};
