import { getSettings } from '../settings';

// Loading a blob URL that was never created ends in a network error, as a request without a connection does.
const FAILING_URL = `blob:${location.origin}/offline`;

function resolveUrl(url: string | URL): string | URL {
  const isBlocked = !getSettings().isOnline && String(url).startsWith(import.meta.env.VITE_API_URL);
  return isBlocked ? FAILING_URL : url;
}

/** A page cannot disconnect its browser, so this wraps the three ways in which the app loads from the API. */
export function failRequestsWhileOffline(): void {
  const fetchResource = window.fetch;
  window.fetch = (input, options) => {
    const url = input instanceof Request ? input.url : input;
    return fetchResource(resolveUrl(url) === FAILING_URL ? FAILING_URL : input, options);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, resolveUrl(url));
    }
  };

  Object.defineProperty(HTMLImageElement.prototype, 'src', {
    set(this: HTMLImageElement, url: string) {
      this.setAttribute('src', String(resolveUrl(url)));
    },
  });
}
