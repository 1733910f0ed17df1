export function createItem(id, createdAt, fields = {}) {
  return {
    id,
    createdAt,
    kind: 'mention',
    projectId: 'project-1',
    projectName: 'Oak St Remodel',
    refType: 'post',
    refId: `post-${id}`,
    text: `Mention ${id}`,
    read: false,
    shouldAlert: true,
    ...fields,
  };
}
