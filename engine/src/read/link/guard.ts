import { isIP } from 'node:net';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { webFallback } from '#contract';

/** Node moves on to a host's next address after 250 ms, which is too soon for another continent. */
const MAX_CONNECT_MS_PER_ADDRESS = 2000;

/** The address as it may be requested: http or https only, and never with credentials. */
export function webAddress(address: string, base?: URL): URL | null {
  const url = URL.parse(webFallback(address) ?? address, base?.href);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return null;
  url.username = url.password = '';
  return url;
}

/**
 * Agents for one hop. They check the very address that is connected to, so neither its spelling nor a
 * name that resolves differently the second time gets past them.
 */
export function guardedAgents(url: URL, allowHosts: string[]) {
  const portSuffix = `:${url.port || (url.protocol === 'https:' ? 443 : 80)}`;
  const allowed = allowHosts
    .filter((entry) => entry.endsWith(portSuffix))
    .map((entry) => entry.slice(0, -portSuffix.length).toLowerCase());
  const options = {
    autoSelectFamilyAttemptTimeout: MAX_CONNECT_MS_PER_ADDRESS,
    allowPrivateIPAddress: allowed.includes(url.hostname),
    allowIPAddressList: allowed.map((host) => host.replace(/^\[|\]$/g, '')).filter((host) => isIP(host)),
  };
  return { http: new RequestFilteringHttpAgent(options), https: new RequestFilteringHttpsAgent(options) };
}
