import { z } from 'zod';
import { Id, Instant } from '../api/values';
import { MediaKey } from '../media/models';

export const FormFile = z.object({
  id: Id,
  companyId: Id,
  folder: z.string(),
  name: z.string(),
  key: MediaKey,
  sizeBytes: z.int(),
  uploadedBy: Id,
  uploaderName: z.string(),
  createdAt: Instant,
});
export type FormFile = z.infer<typeof FormFile>;

/** A folder exists for as long as it holds a file. */
export const FormFolder = z.object({ name: z.string(), fileCount: z.int() });
export type FormFolder = z.infer<typeof FormFolder>;
