#!/usr/bin/env bash
# Runs a command in namespaces of its own: it has only loopback, and its X servers cannot replace the
# sockets of the user's.
set -euo pipefail

ISOLATED_DESKTOP=1 exec unshare --map-root-user --net --mount bash -ec '
  ip link set lo up
  mkdir -p /tmp/.X11-unix
  mount -t tmpfs tmpfs /tmp/.X11-unix
  exec "$@"
' run-isolated "$@"
