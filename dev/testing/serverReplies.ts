/** The headers without which the app does not accept a reply as the server's. */
export const SERVER_HEADERS = { 'Kingpost-Version': '1.1.0' };

export function createServerResponse(body, status = 200) {
  return Response.json(body, { status, headers: SERVER_HEADERS });
}
