export const SAM = { name: 'Sam Okafor', trade: 'Tile', phone: '(555) 010-0142' };

export function createContact(pro, project, fields = SAM) {
  return pro.request('POST', `/projects/${project.id}/contacts`, fields);
}

export async function createJobUrl(pro, contact) {
  return (await pro.request('POST', `/contacts/${contact.id}/link`)).url;
}

export function findLink(scope, name) {
  return scope.getByRole('link', { name, exact: true });
}
