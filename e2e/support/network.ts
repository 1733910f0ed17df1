const isAppFile = (url: URL) => url.pathname.startsWith('/app/');
const isApiRequest = (url: URL) => url.protocol === 'http:' && !isAppFile(url);

/** The app's code is installed on a phone, so its files load whatever the network does. */
async function serveAppFile(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? undefined,
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Puts one phone in airplane mode. `page.reload()` then restarts the app without a network. */
export async function goOffline(page) {
  await page.context().route(isAppFile, serveAppFile);
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
}

/**
 * Leaves the phone's HTTP requests unanswered while the system reports a connection. Returns a
 * function that ends the stall, which fails the held requests.
 */
export async function stallRequests(page) {
  const stalledRoutes = [];
  let isStalled = true;
  await page
    .context()
    .route(isApiRequest, route => (isStalled ? stalledRoutes.push(route) : route.fallback()));
  return async function endStall() {
    isStalled = false;
    await Promise.allSettled(stalledRoutes.map(route => route.abort()));
  };
}
