import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { ApiError, LIMITS, ShortText } from '@inyeon/contract';
import type { ErrorCode } from '@inyeon/contract';
import multer from 'multer';
import type { RequestContext } from './procedures';

export interface Upload {
  path: string;
  name: string;
  sizeBytes: number;
}

export interface UploadLimit {
  field: string;
  bytes: number;
  refusal: ErrorCode;
}

export const ANY_FILE = {
  field: 'file',
  bytes: LIMITS.fileBytes,
  refusal: 'file_too_large',
} as const satisfies UploadLimit;

const FORM_OVERHEAD_BYTES = 16 * 1024;

async function receive(
  { request, response, files }: RequestContext,
  limit: UploadLimit,
): Promise<Express.Multer.File> {
  if (Number(request.headers['content-length']) > limit.bytes + FORM_OVERHEAD_BYTES)
    throw new ApiError(limit.refusal);
  const malformed = new ApiError('invalid_input', {
    message: `Send a whole multipart form with one file in "${limit.field}"`,
  });
  const parser = multer({
    storage: multer.diskStorage({ destination: (_request, _file, done) => done(null, files.incoming) }),
    defParamCharset: 'utf8',
    limits: { fileSize: limit.bytes, files: 1, fields: 10, fieldSize: FORM_OVERHEAD_BYTES },
  });
  await promisify(parser.single(limit.field))(request, response).catch((error: Error) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw new ApiError(limit.refusal);
    // A failed system call, such as a write to a full disk, is our fault and worth the client's retry.
    throw 'syscall' in error ? error : malformed;
  });
  if (!request.file) throw malformed;
  return request.file;
}

export async function withUpload<Result>(
  context: RequestContext,
  limit: UploadLimit,
  use: (file: Upload) => Promise<Result>,
): Promise<Result> {
  const { path, originalname, size } = await receive(context, limit);
  try {
    const name = ShortText.parse(originalname.normalize('NFC').slice(-LIMITS.fieldLength));
    return await use({ path, name, sizeBytes: size });
  } finally {
    await rm(path, { force: true });
  }
}
