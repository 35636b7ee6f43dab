"""Prints the first Mac Control Pad service that python-zeroconf resolves, as JSON."""

import json
import queue

from zeroconf import ServiceBrowser, Zeroconf

SERVICE_TYPE = "_maccontrolpad._tcp.local."

zeroconf = Zeroconf()
names = queue.Queue()
ServiceBrowser(zeroconf, SERVICE_TYPE, handlers=[lambda name, **_: names.put(name)])
service = zeroconf.get_service_info(SERVICE_TYPE, names.get(), timeout=30_000)
records = {key.decode(): value.decode() for key, value in service.properties.items()}
print(json.dumps({"addresses": service.parsed_addresses(), "port": service.port, **records}), flush=True)
zeroconf.close()
