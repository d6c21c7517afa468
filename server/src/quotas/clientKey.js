import { createHmac } from "node:crypto";
import ipaddr from "ipaddr.js";

// Some proxies forward "192.0.2.1:50000" or "[2001:db8::1]:50000".
const ADDRESS_WITH_PORT = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/;
const IPV6_NETWORK_BYTE_COUNT = 7;

/** An IPv6 subscriber can hold a whole /56. Addresses that cannot be parsed share one quota. */
function getClientNetwork(address = "") {
  const host = address.replace(ADDRESS_WITH_PORT, "$1$2");
  if (!ipaddr.isValid(host)) return "unknown";
  // process() converts an IPv4-mapped address; otherwise all IPv4 clients would share one /56.
  const parsed = ipaddr.process(host);
  return parsed.kind() === "ipv4"
    ? parsed.toString()
    : parsed.toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT).join(":");
}

export function createClientKey(address, secret) {
  return createHmac("sha256", secret).update(getClientNetwork(address)).digest("hex");
}
