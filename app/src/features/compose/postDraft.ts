import { BOARD_KINDS, Id, LockedCard, MediaFile } from '@inyeon/contract';
import { differenceInHours } from 'date-fns';
import { z } from 'zod';
import { useStoredState } from '../../services/storage/hooks';

const PostDraft = z.object({
  /** Given at the first attempt to publish, so that another after a lost reply makes no second post. */
  id: Id.nullable(),
  kind: z.enum(BOARD_KINDS),
  title: z.string(),
  body: z.string(),
  recipientIds: z.array(Id),
  files: z.array(MediaFile.extend({ uploadedAt: z.number() })),
  cards: z.array(LockedCard.pick({ id: true, name: true, companyName: true })),
});
export type PostDraft = z.infer<typeof PostDraft>;

export const BLANK_DRAFT: PostDraft = {
  id: null,
  kind: 'report',
  title: '',
  body: '',
  recipientIds: [],
  files: [],
  cards: [],
};

const STORED = { key: 'postDraft', schema: PostDraft, initial: BLANK_DRAFT };

/** The post being written. Every change is kept on the device. */
export const usePostDraft = (): ReturnType<typeof useStoredState<PostDraft>> => useStoredState(STORED);

export const isBlank = ({ title, body, files, cards }: PostDraft): boolean =>
  !title && !body && files.length + cards.length === 0;

/** The server erases an upload that nothing has attached within a day. */
export const hasExpired = ({ uploadedAt }: PostDraft['files'][number]): boolean =>
  differenceInHours(Date.now(), uploadedAt) >= 24;
