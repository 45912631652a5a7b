# Sourced by the other scripts: puts Node 22 and pnpm on PATH and installs the packages.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../.."
tools="$PWD/.tools"
export PATH="$PWD/node_modules/.bin:$tools/pnpm/bin:$tools/node/bin:$PATH"

node_is_recent() {
  node -e 'const [a, b] = process.versions.node.split("."); process.exit(a * 100 + +b >= 2213 ? 0 : 1)' 2>/dev/null
}

if ! node_is_recent; then
  if ! command -v micromamba >/dev/null; then
    echo "Node.js 22.13 or later is needed. Install it from https://nodejs.org, or install micromamba and run this again." >&2
    exit 1
  fi
  echo "Getting Node.js 22 from conda-forge..." >&2
  micromamba create --yes --quiet --prefix "$tools/node" --channel conda-forge 'nodejs=22' >&2
  hash -r
fi

pnpm_release=$(node -p 'require("./package.json").packageManager')
if [ "pnpm@$(pnpm --version 2>/dev/null || true)" != "$pnpm_release" ]; then
  npm install --global --silent --prefix "$tools/pnpm" "$pnpm_release" >&2
  hash -r
fi

pnpm install --frozen-lockfile --prefer-offline --reporter=append-only >&2
