const AMP_CACHE = /(?:^|\.)(?:cdn\.ampproject\.org|bing-amp\.com)$/;
const GOOGLE = /^(?:www\.|translate\.)?google\.(?:com|(?:com?\.)?[a-z]{2})$/;

/** Proxies write a host as one label: dots become hyphens, and hyphens are doubled. */
const fromLabel = (label: string) => label.replace(/--?/g, (hyphens) => (hyphens === '-' ? '.' : '-'));

function translatedHost(label: string, query: URLSearchParams): string {
  // The start of a long host travels in the query, beside the marks of its encoding.
  const marks = query.get('_x_tr_enc')?.split(',') ?? [];
  let written = (query.get('_x_tr_hp') ?? '') + label;
  if (marks.includes('1')) written = written.replace(/^1-/, '');
  return marks.includes('0') ? `xn--${fromLabel(written.replace(/^0-/, ''))}` : fromLabel(written);
}

function targetOf({ hostname, pathname, searchParams }: URL): string | null | undefined {
  const [label = ''] = hostname.split('.');
  if (hostname === `${label}.translate.goog`) return translatedHost(label, searchParams);
  // A cache serves what its path names, whatever its label says. An address bar may show only the label.
  if (AMP_CACHE.test(hostname))
    return (
      /^\/[a-z]{1,2}\/(?:s\/)?([^/]+)/.exec(pathname)?.[1] ?? (pathname === '/' ? fromLabel(label) : null)
    );
  if (hostname === 'translated.turbopages.org')
    return /^\/proxy_u\/[^/]+\/https?\/([^/]+)/.exec(pathname)?.[1];
  if (hostname === 'translate.googleusercontent.com') return searchParams.get('u');
  if (!GOOGLE.test(hostname)) return null;
  return label === 'translate' ? searchParams.get('u') : /^\/amp\/(?:s\/)?([^/]+)/.exec(pathname)?.[1];
}

const parseAddress = (address: string) =>
  URL.parse(/^\s*https?:\/\//i.test(address) ? address : `http://${address.trim()}`);

/** The host that a translation or AMP proxy's address stands for, or null if it is no such address. */
export function wrappedHost(url: string): string | null {
  const proxy = parseAddress(url);
  const target = proxy && targetOf(proxy);
  const host = target ? parseAddress(target)?.hostname : null;
  return host?.includes('.') ? host : null;
}
