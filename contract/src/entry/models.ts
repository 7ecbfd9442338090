import { z } from 'zod';
import { RequiredText, ShortText } from '../api/values';
import { Company, Team, User } from '../company/models';

/** `user` and `company` are null until a company is joined. Until approval, the company shows only its name. */
export const Me = z.object({
  phone: z.string(),
  user: User.nullable(),
  company: Company.nullable(),
  team: Team.nullable(),
  canSendEmail: z.boolean(),
});
export type Me = z.infer<typeof Me>;

export const CODE_LENGTH = 6;

export const JoinRequest = z.object({
  bizNo: ShortText,
  name: RequiredText,
  companyName: ShortText.optional(),
});
export type JoinRequest = z.infer<typeof JoinRequest>;
