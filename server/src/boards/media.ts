import { and, eq, sql } from 'drizzle-orm';
import type { MediaHolder } from '../media/holders';
import { postAttachments, postReaders } from './tables';

export const boardMedia: MediaHolder[] = [
  {
    from: postAttachments,
    key: postAttachments.key,
    shownTo: (member) =>
      sql`exists (select from ${postReaders} where ${and(eq(postReaders.postId, postAttachments.postId), eq(postReaders.userId, member.id))})`,
  },
];
