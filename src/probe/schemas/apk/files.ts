import { z } from 'zod';

const byteCountSchema = z.int().nonnegative();

/** The result of a command that reports nothing but its success. */
export const completionSchema = z.literal(true);

export const openedFileSchema = z.object({
  /** `null` for a pipe, which must be copied before ranges can be read. */
  sizeBytes: byteCountSchema.nullable(),
});

export const cacheWriteSchema = z.union([
  z.object({ sizeBytes: byteCountSchema }),
  z.object({ failure: z.enum(['noSpace', 'sizeExceeded', 'damagedData']) }),
]);

export const directoryEntrySchema = z.object({
  documentId: z.string(),
  uri: z.string(),
  name: z.string().nullable().catch(null),
  mimeType: z.string().nullable().catch(null),
  sizeBytes: byteCountSchema.nullable().catch(null),
});

export const directoryEntriesSchema = z.array(directoryEntrySchema);

export const incomingFileSchema = z.object({
  uri: z.string(),
  name: z.string().nullable().catch(null),
});

export type CacheWrite = z.infer<typeof cacheWriteSchema>;
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;
export type IncomingFile = z.infer<typeof incomingFileSchema>;
