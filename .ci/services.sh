#!/usr/bin/env bash
# Source this file from bash. It installs MySQL 8.4 and Valkey from conda-forge if they are absent,
# starts both on free loopback ports with empty data, exports DATABASE_URL and REDIS_URL, and stops
# them in the shell's EXIT trap. A caller that sets its own EXIT trap must call stop_services there.

services_prefix=${SERVICES_PREFIX:-${XDG_CACHE_HOME:-$HOME/.cache}/wortfarbe/services}
# Under /tmp because a Unix socket path is limited to 107 characters.
services_directory=$(mktemp -d /tmp/wortfarbe-services.XXXXXX)
service_pids=()

install_services() {
  [ -x "$services_prefix/bin/mysqld" ] && [ -x "$services_prefix/bin/valkey-server" ] && return
  if ! command -v micromamba >/dev/null; then
    echo "services.sh: micromamba is required to install MySQL and Valkey" >&2
    return 1
  fi
  micromamba create --yes --quiet --prefix "$services_prefix" --channel conda-forge \
    'mysql-server=8.4' 'mysql-client=8.4' valkey-server
}

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# Usage: wait_until_ready LOG_FILE COMMAND...
wait_until_ready() {
  local log_file=$1 deadline=$((SECONDS + 120))
  shift
  until "$@" >/dev/null 2>&1; do
    if ((SECONDS > deadline)); then
      echo "services.sh: '$*' did not succeed within 120 s" >&2
      cat "$log_file" >&2
      return 1
    fi
    sleep 0.3
  done
}

start_mysql() {
  local port log_file=$services_directory/mysql.log
  local options=(--no-defaults --user="$(id -un)" --datadir="$services_directory/mysql")
  port=$(find_free_port)
  if ! "$services_prefix/bin/mysqld" "${options[@]}" --initialize-insecure >"$log_file" 2>&1; then
    cat "$log_file" >&2
    return 1
  fi
  "$services_prefix/bin/mysqld" "${options[@]}" --mysqlx=OFF --character-set-server=utf8mb4 \
    --bind-address=127.0.0.1 --port="$port" --socket="$services_directory/mysql.sock" \
    >>"$log_file" 2>&1 &
  service_pids+=($!)
  # `mysqladmin ping` exits with 0 on "Access denied", so the probe is a query.
  wait_until_ready "$log_file" "$services_prefix/bin/mysql" --no-defaults --host=127.0.0.1 \
    --port="$port" --user=root --execute='select 1' || return
  export DATABASE_URL=mysql://root@127.0.0.1:$port/wortfarbe
}

start_valkey() {
  local port log_file=$services_directory/valkey.log
  port=$(find_free_port)
  "$services_prefix/bin/valkey-server" --bind 127.0.0.1 --port "$port" --save '' \
    --dir "$services_directory" >"$log_file" 2>&1 &
  service_pids+=($!)
  wait_until_ready "$log_file" "$services_prefix/bin/valkey-cli" -p "$port" ping || return
  export REDIS_URL=redis://127.0.0.1:$port/0
}

stop_services() {
  if ((${#service_pids[@]})); then
    kill "${service_pids[@]}" 2>/dev/null || true
    wait "${service_pids[@]}" 2>/dev/null || true
  fi
  rm -rf "$services_directory"
}

trap stop_services EXIT
install_services && start_mysql && start_valkey
