import { DEMO_STAFF } from './staff';
import type { Demo } from './staff';

export async function seedTeams({ staff }: Demo): Promise<void> {
  const { api } = staff.admin;
  await api.admin.changeCompany({ pointsPerNewCard: 10 });

  const people = Object.entries(DEMO_STAFF).map(([key, login]) => ({
    ...login,
    id: staff[key as keyof typeof staff].id,
  }));
  for (const lead of people.filter(({ role }) => role === 'lead')) {
    const team = await api.teams.create({ name: lead.team });
    for (const { id, role } of people.filter((person) => person.team === team.name)) {
      await api.users.change({ id, status: 'active', role, teamId: team.id });
    }
  }
}
