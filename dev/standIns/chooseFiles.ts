import type { PickedFile } from '../../src/shared/ports/pickers';

/** Opens the browser's file dialog. */
export function chooseFiles(options: {
  accept?: string;
  multiple: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mime: file.type,
        })),
      );
    input.click();
  });
}
