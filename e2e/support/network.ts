/** Network faults for a page of `openApp`. `restoreNetwork` ends all of them. */
import type { Page, Route, WebSocketRoute } from '@playwright/test';

type UrlPattern = Parameters<Page['route']>[0];

interface SocketProxy {
  isBlocked: boolean;
  closeCallbacks: Set<() => Promise<unknown>>;
}

const API_PATTERN = '**/api/**';
const stalledRoutes = new WeakMap<Page, Route[]>();
const socketProxies = new WeakMap<Page, SocketProxy>();

/** Passes the page's sockets through Playwright, which can then close and refuse them. */
export async function installSocketProxy(page: Page): Promise<void> {
  const proxy: SocketProxy = { isBlocked: false, closeCallbacks: new Set() };
  socketProxies.set(page, proxy);
  await page.routeWebSocket(/\/socket\.io\//, async (socket: WebSocketRoute) => {
    if (proxy.isBlocked) {
      // A routed socket cannot fail to open. An invalid packet raises the same `connect_error`.
      socket.send('invalid');
      await socket.close();
      return;
    }
    const serverSocket = socket.connectToServer();
    proxy.closeCallbacks.add(() => Promise.all([socket.close(), serverSocket.close()]));
  });
}

function getSocketProxy(page: Page): SocketProxy {
  const proxy = socketProxies.get(page);
  if (!proxy) {
    throw new Error('page has no socket proxy, because openApp did not open it');
  }
  return proxy;
}

/** Closes the open sockets. The app can reconnect at once. */
export async function dropSockets(page: Page): Promise<void> {
  const { closeCallbacks } = getSocketProxy(page);
  const callbacks = [...closeCallbacks];
  closeCallbacks.clear();
  await Promise.all(callbacks.map((closeSocket) => closeSocket()));
}

async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  // NetInfo waits for this event, which Chromium's emulation does not always send.
  await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
}

/** Closes and refuses sockets, while API calls work. */
export async function blockSockets(page: Page): Promise<void> {
  getSocketProxy(page).isBlocked = true;
  await dropSockets(page);
}

/** The phone has a network, but API calls and sockets fail. */
export async function makeServerUnreachable(page: Page): Promise<void> {
  await page.route(API_PATTERN, (route) => route.abort('connectionrefused'));
  await blockSockets(page);
}

/** The phone has no network. `page.reload()` then acts as a cold start. */
export async function goOffline(page: Page): Promise<void> {
  // A phone holds the bundle, fonts and cached photos, so Playwright fetches those for the page.
  await page.route('**', async (route) => route.fulfill({ response: await route.fetch() }));
  await makeServerUnreachable(page);
  await setOffline(page, true);
}

/** Leaves matching requests unanswered until `restoreNetwork`, which shows a loading state. */
export async function stallRequests(page: Page, url: UrlPattern = API_PATTERN): Promise<void> {
  await page.route(url, (route) => {
    stalledRoutes.set(page, [...(stalledRoutes.get(page) ?? []), route]);
  });
}

/** Removing a route sends its stalled requests, which would reach the server during the next test. */
export async function discardRoutes(page: Page): Promise<void> {
  // `abort` rejects for a request that `restoreNetwork` has already sent.
  await Promise.allSettled((stalledRoutes.get(page) ?? []).map((route) => route.abort()));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Answers matching requests with the 503 of a database outage, which shows an error state. */
export async function failRequests(page: Page, url: UrlPattern = API_PATTERN): Promise<void> {
  const json = { code: 'service_unavailable', message: 'The database is unavailable' };
  await page.route(url, (route: Route) => route.fulfill({ status: 503, json }));
}

export async function restoreNetwork(page: Page): Promise<void> {
  getSocketProxy(page).isBlocked = false;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setOffline(page, false);
}
