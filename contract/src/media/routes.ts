import { z } from 'zod';
import { route } from '../api/route';
import { ShortText } from '../api/values';
import { MediaFile, MediaKey, MediaSize } from './models';

export const mediaFileRoutes = {
  uploadMedia: route('member', 'POST', '/media', 'Store a file, to be attached within a day')
    .input(
      z.object({ file: z.file(), name: ShortText.optional().describe("In place of the file's own name") }),
    )
    .output(MediaFile.extend({ imageKey: MediaKey })),
  downloadMedia: route('member', 'GET', '/media/{key}', 'A file, for those who see what it belongs to')
    .input(z.object({ key: MediaKey, size: MediaSize.default('full') }))
    .output(z.file()),
};
