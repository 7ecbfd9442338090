import { and, eq } from 'drizzle-orm';
import { byName } from '../db/queries';
import { asMember } from '../http/procedures';
import { teams, users } from './tables';

const staff = asMember.company.staff.handler(async ({ context: { db, member } }) => {
  const { id, teamId, name, phone, role } = users;
  const [people, allTeams] = await Promise.all([
    db
      .select({ id, teamId, name, phone, role })
      .from(users)
      .where(and(eq(users.companyId, member.companyId), eq(users.status, 'active')))
      .orderBy(byName(name), id),
    db.select().from(teams).where(eq(teams.companyId, member.companyId)).orderBy(byName(teams.name)),
  ]);
  return { people, teams: allTeams };
});

export const companyRouter = { company: { staff } };
