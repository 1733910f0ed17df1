import { z } from 'zod';
import { countCodePoints } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { preserveExtension, splitFileName } from '../../../shared/files/fileNames';

/** The rules apply to the name as it will be stored, with the extension of `currentName`. */
export function createRenameSchema(currentName: string) {
  const { suffix } = splitFileName(currentName);
  return z.object({
    fileName: z
      .string()
      .trim()
      .refine(name => preserveExtension(currentName, name) !== suffix, 'Enter a name.')
      .regex(/^[^/\\]*$/, "The name can't contain slashes.")
      .refine(
        name => countCodePoints(preserveExtension(currentName, name)) <= limits.fileNameLength,
        `Use ${limits.fileNameLength} characters or fewer, including ${suffix}.`,
      ),
  });
}
