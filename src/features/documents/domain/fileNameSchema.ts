import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';

export const renameSchema = z.object({
  fileName: createTextSchema(limits.fileNameLength)
    .min(1, 'Enter a name.')
    .regex(/^[^/\\]*$/, "The name can't contain slashes."),
});
