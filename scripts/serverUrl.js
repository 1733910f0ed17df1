const DEVELOPMENT_SERVER_URL = 'http://localhost:3000';

/** Returns the server address for a phone bundle. A release bundle requires an HTTPS address. */
function resolveServerUrl(isRelease) {
  const serverUrl = process.env.KINGPOST_SERVER_URL?.replace(/\/+$/, '');
  if (isRelease && !serverUrl?.startsWith('https://')) {
    throw new Error(
      `A release bundle requires an https:// KINGPOST_SERVER_URL, got "${serverUrl}"`,
    );
  }
  return serverUrl ?? DEVELOPMENT_SERVER_URL;
}

module.exports = { resolveServerUrl };
