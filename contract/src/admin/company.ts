import { z } from 'zod';
import { LongText, RequiredText, ShortText } from '../api/values';
import { Company } from '../company/models';
import { LIMITS } from '../limits';
import { MediaKey, mediaPath } from '../media/models';

export const mediaKeyOf = (path: string): string => path.slice(mediaPath('').length);

export const ImagePath = z
  .string()
  .toLowerCase()
  .refine(
    (path) => path.startsWith(mediaPath('')) && MediaKey.safeParse(mediaKeyOf(path)).success,
    `Give ${mediaPath('KEY')}, with the key of an image that you uploaded`,
  );

export const CompanyChange = z
  .object({
    name: RequiredText,
    logoUrl: ImagePath.nullable(),
    bgUrl: ImagePath.nullable(),
    introText: LongText.nullable(),
    pointsPerNewCard: z.int().min(0).max(LIMITS.pointsPerNewCard),
  })
  .partial();
export type CompanyChange = z.infer<typeof CompanyChange>;

export const NewAffiliate = z.object({ bizNo: ShortText, name: RequiredText });
export type NewAffiliate = z.infer<typeof NewAffiliate>;

export const GroupCompany = Company.pick({ id: true, bizNo: true, name: true, parentId: true }).extend({
  activeUsers: z.int(),
  pendingUsers: z.int(),
});
export type GroupCompany = z.infer<typeof GroupCompany>;
