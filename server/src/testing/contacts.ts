export const SAM = { name: 'Sam Okafor', trade: 'Tile', phone: '(555) 010-0142' };

export async function addContact({ pro, projectPath }, fields = {}) {
  return (await pro.post(`${projectPath}/contacts`, { ...SAM, ...fields }).expect(201)).body;
}
