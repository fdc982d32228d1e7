# Functions for .ci/run. Each does nothing when its requirement is already met.

NODE_VERSION=20.20.2
TOOL_DIRECTORY=/opt/mortise-ci
export PATH="$TOOL_DIRECTORY/bin:$PATH"

has_command() {
  command -v "$1" >/dev/null
}

install_debian_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

install_system_packages() {
  local packages=()
  python3 -c 'import ensurepip, sys; sys.exit(sys.version_info < (3, 11))' 2>/dev/null ||
    packages+=(python3 python3-venv ca-certificates)
  has_command curl || packages+=(curl ca-certificates)
  has_command pg_ctlcluster || packages+=(postgresql)
  has_command redis-server || packages+=(redis-server)
  has_command "${CHROMIUM_PATH:-chromium}" || packages+=(chromium)
  [ -n "$(fc-list :lang=zh 2>/dev/null)" ] || packages+=(fontconfig fonts-noto-cjk)
  has_command ps || packages+=(procps)
  has_command openssl || packages+=(openssl)
  [ ${#packages[@]} -eq 0 ] || install_debian_packages "${packages[@]}"
}

# Debian 12 has only Node 18, so this takes the official build.
install_node() {
  if ! printf '%s\n' v20.19.4 "$(node --version 2>/dev/null)" | sort --version-sort --check=quiet; then
    local architecture
    architecture=$(dpkg --print-architecture | sed s/amd64/x64/)
    mkdir -p "$TOOL_DIRECTORY"
    curl --fail --silent --show-error --location \
      "https://nodejs.org/dist/v$NODE_VERSION/node-v$NODE_VERSION-linux-$architecture.tar.gz" |
      tar --extract --gzip --strip-components=1 --directory "$TOOL_DIRECTORY"
    hash -r
  fi
  if ! printf '%s\n' 11 "$(npm --version)" | sort --version-sort --check=quiet; then
    npm install --global --prefix "$TOOL_DIRECTORY" npm@11
    hash -r
  fi
}

install_poetry() {
  [[ "$(poetry --version 2>/dev/null)" != *"version 2."* ]] || return 0
  python3 -m venv "$TOOL_DIRECTORY/poetry"
  "$TOOL_DIRECTORY/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
  mkdir -p "$TOOL_DIRECTORY/bin"
  ln -sf "$TOOL_DIRECTORY/poetry/bin/poetry" "$TOOL_DIRECTORY/bin/poetry"
  hash -r
}

start_postgresql() {
  [ -z "${DATABASE_URL:-}" ] || return 0
  pg_isready --quiet ||
    pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | sort -n | tail -n 1)" main start
  psql --dbname postgres --command '' 2>/dev/null ||
    runuser --user postgres -- createuser --createdb "$(id --user --name)"
}

start_redis() {
  [ -z "${REDIS_URL:-}" ] || return 0
  redis-cli ping >/dev/null 2>&1 ||
    redis-server --daemonize yes --bind 127.0.0.1 --save '' --dir /var/lib/redis
}
