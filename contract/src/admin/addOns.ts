import { z } from 'zod';
import { Id, ShortText } from '../api/values';
import { BOARD_KINDS } from '../boards';
import { ImagePath } from './company';
import { LINK_FIELDS, parseLink } from './links';
import type { LinkField } from './links';

export const OWN_SERVICES = ['directory', 'forms', 'myCard', 'intro', ...BOARD_KINDS] as const;
export type OwnService = (typeof OWN_SERVICES)[number];

const stored = z.string().nullable();

export const AddOn = z.object({
  id: Id,
  companyId: Id,
  service: z.enum(OWN_SERVICES).nullable().describe('Null for an outside app or page'),
  label: z.string().describe("Empty when one of Inyeon's services goes by its own name"),
  iconUrl: stored,
  deepLink: stored,
  iosStoreUrl: stored,
  androidStoreUrl: stored,
  webUrl: stored,
  order: z.int(),
});
export type AddOn = z.infer<typeof AddOn>;

/** The messages of `AddOnInput`, by which the app finds its own wording. */
export const ADD_ON_FAULTS = {
  badLink: 'This is not a link that a tile may open',
  noLink: 'Give a deep link, a store page or a web page',
  noLabel: 'An outside app needs a label',
  linkedService: "One of Inyeon's own services takes no links",
} as const;

const link = (field: LinkField): z.ZodDefault<z.ZodType<string | null, string | null>> =>
  ShortText.refine((text) => !text || parseLink(field, text), ADD_ON_FAULTS.badLink)
    .nullable()
    .transform((text) => (text ? parseLink(field, text) : null))
    .default(null);

export const AddOnInput = z
  .object({
    service: z.enum(OWN_SERVICES).nullable().default(null),
    label: ShortText.default(''),
    iconUrl: ImagePath.nullable().default(null),
    deepLink: link('deepLink'),
    iosStoreUrl: link('iosStoreUrl'),
    androidStoreUrl: link('androidStoreUrl'),
    webUrl: link('webUrl'),
  })
  .refine((tile) => tile.service ?? tile.label, { path: ['label'], error: ADD_ON_FAULTS.noLabel })
  .refine((tile) => tile.service ?? LINK_FIELDS.some((field) => tile[field]), {
    path: ['webUrl'],
    error: ADD_ON_FAULTS.noLink,
  })
  .refine((tile) => !tile.service || LINK_FIELDS.every((field) => !tile[field]), {
    path: ['service'],
    error: ADD_ON_FAULTS.linkedService,
  });
export type AddOnInput = z.infer<typeof AddOnInput>;
