#!/usr/bin/env bash
# Installs or upgrades Guesthouse on Debian: sudo bash install.sh desk.example.com
# This part checks what it was given, and gets Debian's packages and Node.js. scripts/install/ does the rest.
set -euo pipefail

export PATH=/usr/local/sbin:/usr/local/bin:/usr/sbin:/usr/bin:/sbin:/bin
export LC_ALL=C.UTF-8 DEBIAN_FRONTEND=noninteractive
umask 022

RELEASES=/opt/guesthouse/releases
OLDEST_NODE=20.19
NODE_DOWNLOADS=${NODE_MIRROR:-https://nodejs.org/dist}/latest-v24.x

step() { printf '\n== %s / %s\n' "$2" "$1"; }

fail() {
  printf '\n%s\n%s\n' "$2" "$1" >&2
  exit 1
}

read_domain() {
  local label='[[:alnum:]]([[:alnum:]-]*[[:alnum:]])?'
  [[ $# == 1 && $1 != -* ]] ||
    fail "Give the domain name: sudo bash $0 desk.example.com" \
      "도메인을 함께 적어 주세요: sudo bash $0 desk.example.com"
  domain=${1,,}
  domain=${domain#http*://}
  domain=${domain%/}
  [[ $domain =~ ^($label\.)+$label$ && ! $domain =~ \.[0-9]+$ ]] ||
    fail "\"$1\" is not a domain name such as desk.example.com." \
      "\"$1\": 도메인이 아닙니다. desk.example.com처럼 적어 주세요."
}

check_machine() {
  [[ $EUID == 0 ]] ||
    fail "Run it with sudo." "명령 앞에 sudo를 붙여 주세요."
  [[ -f /etc/debian_version && -d /run/systemd/system ]] ||
    fail "This needs Debian 12 or 13, running systemd." \
      "systemd로 동작하는 Debian 12 또는 13 서버가 필요합니다."
  getent ahosts "$domain" >/dev/null ||
    fail "$domain has no address. Check its spelling and its A record; a new record can take an hour." \
      "$domain 주소를 찾을 수 없습니다. 철자와 A 레코드를 확인해 주세요. 방금 등록했다면 한 시간쯤 걸릴 수 있습니다."
  exec 9>/run/guesthouse-install.lock
  flock --nonblock 9 ||
    fail "Another install is running. Wait until it ends." \
      "다른 설치가 진행 중입니다. 끝날 때까지 기다려 주세요."
}

# A new server runs its own updates at first boot, and holds apt's lock meanwhile.
apt_install() {
  apt-get install -y -qq --no-install-recommends --no-upgrade \
    -o DPkg::Lock::Timeout=600 -o Dpkg::Options::=--force-confold "$@" >/dev/null ||
    fail "Could not install $*. Check the network and the disk, then run this again." \
      "패키지를 설치하지 못했습니다($*). 인터넷 연결과 디스크 용량을 확인하고 다시 실행해 주세요."
}

is_new_enough() { dpkg --compare-versions "${1:-0}" ge "$OLDEST_NODE"; }

has_node() {
  command -v npm >/dev/null && is_new_enough "$(node -p process.versions.node 2>/dev/null)"
}

download_node() (
  cd "$release" &&
    curl -fsSL --retry 3 "$NODE_DOWNLOADS/SHASUMS256.txt" |
    grep -- "-linux-$(dpkg --print-architecture | sed s/amd64/x64/).tar.gz$" >node.sha256 &&
    read -r _ file <node.sha256 &&
    curl -fsSL --retry 3 -O "$NODE_DOWNLOADS/$file" &&
    sha256sum --quiet --check node.sha256 &&
    mkdir runtime &&
    tar -xzf "$file" -C runtime --strip-components=1 --no-same-owner &&
    rm "$file" node.sha256
)

# Debian 13's Node.js will do. Debian 12's is too old, so there each release carries its own.
get_node() {
  has_node && return
  if is_new_enough "$(apt-cache policy nodejs | awk '/Candidate: [0-9]/ { print $2 }')"; then
    apt_install nodejs npm
    has_node && return
  fi
  download_node ||
    fail "Could not get Node.js from $NODE_DOWNLOADS. Check the network, then run this again." \
      "Node.js를 내려받지 못했습니다. 인터넷 연결을 확인하고 다시 실행해 주세요."
  # With its own headers, compiling downloads nothing.
  export PATH=$release/runtime/bin:$PATH npm_config_nodedir=$release/runtime
}

# `npm run installer` appends the built program to this script. Without it, the script is in a checkout.
read_program() {
  local line
  line=$(grep -anxm1 '# PROGRAM' "$0" | cut -d: -f1)
  if [[ $line ]]; then
    tail -n "+$((line + 1))" "$0" | gzip -d
  else
    tar -c -C "$(dirname "$0")" \
      --exclude={./.git,./.env,./.expo,./data,./dist,./node_modules,./android,./ios} .
  fi
}

read_domain "$@"
check_machine

mkdir -p "$RELEASES"
release=$(mktemp -d "$RELEASES/$(date +%F)-XXXX")
trap 'rm -rf "$release"' EXIT
{ read_program | tar -x -C "$release" --no-same-owner && [[ -d $release/scripts/install ]]; } ||
  fail "Could not unpack the program. Check the disk, and copy the install file here again." \
    "프로그램을 풀지 못했습니다. 디스크 용량을 확인하고 설치 파일을 다시 올려 주세요."
chmod -R u=rwX,go=rX "$release"

step "Getting Caddy and Node.js" "필요한 프로그램을 받는 중"
# A broken source of the owner's need not stop this: the install below says if a package is missing.
apt-get update -qq || true
apt_install ca-certificates caddy curl g++ make python3
get_node

exec node "$release/scripts/install/main.js" "$domain"
