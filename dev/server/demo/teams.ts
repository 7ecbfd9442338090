import { companies, teams, users } from '@inyeon/server/company/tables';
import { found } from '@inyeon/server/db/queries';
import { eq } from 'drizzle-orm';
import { DEMO_STAFF } from './staff';
import type { Demo } from './staff';

export async function seedTeams({ db, staff }: Demo): Promise<void> {
  const { companyId } = staff.admin;
  await db.update(companies).set({ pointsPerNewCard: 10 }).where(eq(companies.id, companyId));

  const people = Object.entries(DEMO_STAFF).map(([key, login]) => ({
    ...login,
    id: staff[key as keyof typeof staff].id,
  }));
  for (const lead of people.filter(({ role }) => role === 'lead')) {
    const team = found(
      await db.insert(teams).values({ companyId, name: lead.team, leadUserId: lead.id }).returning(),
    );
    for (const { id, role } of people.filter((person) => person.team === team.name)) {
      await db.update(users).set({ status: 'active', role, teamId: team.id }).where(eq(users.id, id));
    }
  }
}
