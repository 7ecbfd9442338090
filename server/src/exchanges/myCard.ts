import { ApiError, CONTACT_FIELDS, correctContact, searchTextOf } from '@inyeon/contract';
import type { Contact, ContactFields, MyCard } from '@inyeon/contract';
import { eq } from 'drizzle-orm';
import { companies, teams, users } from '../company/tables';
import type { Database, Queries } from '../db/database';
import { exclusively, found } from '../db/queries';
import type { Session } from '../entry/sessions';
import { myCards } from './tables';

const BLANK = { title: null, email: null, phone: null, fax: null, address: null, web: null };

/** Until it is first edited, the card holds what the company knows of its owner. */
export async function findMyCard(db: Queries, session: Session, userId: string): Promise<MyCard> {
  const { saved, ...known } = found(
    await db
      .select({ name: users.name, companyName: companies.name, dept: teams.name, saved: myCards })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .leftJoin(teams, eq(teams.id, users.teamId))
      .leftJoin(myCards, eq(myCards.userId, users.id))
      .where(eq(users.id, userId)),
  );
  return {
    userId,
    publicSearchable: saved?.publicSearchable ?? false,
    ...(saved?.contact ?? { ...BLANK, ...known, mobile: session.phone }),
  };
}

/** One's own card has no memo for an extension to go to, so a value with more in it stays as typed. */
function corrected(typed: ContactFields): ContactFields {
  const { fields, leftovers } = correctContact(typed);
  for (const field of CONTACT_FIELDS) if (leftovers[field]) fields[field] = typed[field];
  return fields;
}

export function editMyCard(
  db: Database,
  session: Session,
  userId: string,
  changes: ContactFields & { publicSearchable?: boolean },
): Promise<MyCard> {
  return exclusively(db, userId, async (tx) => {
    const { userId: _, publicSearchable: wasSearchable, ...before } = await findMyCard(tx, session, userId);
    const after = { ...before, ...corrected(changes) };
    const contact: Contact = { ...after, name: after.name ?? '', companyName: after.companyName ?? '' };
    if (!contact.name && !contact.companyName) throw new ApiError('name_required');

    const row = {
      contact,
      publicSearchable: changes.publicSearchable ?? wasSearchable,
      searchText: searchTextOf(contact).open,
    };
    await tx
      .insert(myCards)
      .values({ userId, accountId: session.accountId, ...row })
      .onConflictDoUpdate({ target: myCards.userId, set: row });
    return { ...contact, userId, publicSearchable: row.publicSearchable };
  });
}
