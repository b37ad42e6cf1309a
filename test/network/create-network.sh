#!/usr/bin/env bash
# Usage: create-network.sh COMMAND...
# Builds the test LAN, then runs COMMAND as the phone. Started by scripts/run-in-test-network.sh.
#
#   phone (.42)  sonda-wifi ── bridge with 29 addresses (namespace lan) ── Avahi, .10 (namespace printer)
#                sonda-outside: the route to everything else. It leads nowhere and counts packets.
set -euo pipefail
export PATH=$PATH:/usr/sbin:/sbin

if [[ $$ -ne 1 || -n $(ip -oneline address show) ]]; then
  echo "Refusing to run outside new PID and network namespaces. Use scripts/run-in-test-network.sh." >&2
  exit 1
fi

network=192.168.77
lan_octets=(1 20 22 23 32 33 40 46 47 {100..118} 254)

run_in_namespace() {
  nsenter --net="/run/netns/$1" "${@:2}"
}

wait_for_log_line() {
  timeout 60 grep --quiet "$2" <(tail --follow --lines +1 "$1") || { cat "$1" >&2; exit 1; }
}

mount -t tmpfs tmpfs /run
ip netns add lan
ip netns add printer
# IPv6 autoconfiguration would send packets of its own through sonda-outside.
[[ ! -d /proc/sys/net/ipv6 ]] || echo 1 >/proc/sys/net/ipv6/conf/default/disable_ipv6

ip link add sonda-wifi type veth peer name phone-port netns lan
ip link add sonda-outside type veth peer name outside-port netns lan
ip -batch - <<EOF
link set lo up
link set sonda-wifi up
link set sonda-outside arp off up
address add $network.42/16 dev sonda-wifi noprefixroute
route add $network.0/24 dev sonda-wifi
route add default dev sonda-outside
EOF

# The rules leave .20 answering only pings, and the other addresses answering no ping.
run_in_namespace lan ip -batch - <<EOF
link add lan-bridge type bridge mcast_snooping 0
link add printer-port type veth peer name eth0 address 00:00:5e:00:53:10 netns printer
link set phone-port master lan-bridge up
link set printer-port master lan-bridge up
link set outside-port up
link set lan-bridge up
link set lo up
$(printf "address add $network.%s/24 dev lan-bridge\n" "${lan_octets[@]}")
rule add priority 10 from $network.20 ipproto icmp lookup main
rule add priority 20 from $network.20 ipproto tcp blackhole
rule add priority 30 ipproto icmp blackhole
EOF

run_in_namespace printer ip -batch - <<EOF
link set eth0 up
address add $network.10/24 dev eth0
EOF

# Avahi gives its runtime directory to the user avahi, and only user 0 exists in this namespace.
echo 'avahi:x:0:0::/run:/bin/false' >/run/passwd
echo 'avahi:x:0:' >/run/group
mount --bind /run/passwd /etc/passwd
mount --bind /run/group /etc/group
mount --bind test/network/avahi /etc/avahi

touch /run/avahi.log /run/responders.log
run_in_namespace printer avahi-daemon --no-drop-root --no-chroot --no-rlimits &>/run/avahi.log &
run_in_namespace lan node --import tsx test/network/support/responders.ts &>/run/responders.log &
wait_for_log_line /run/avahi.log 'successfully established'
wait_for_log_line /run/responders.log 'listening'

timeout 120 "$@"
