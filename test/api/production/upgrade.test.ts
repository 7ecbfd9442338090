import { randomUUID } from 'node:crypto';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { tagKey } from '@inyeon/contract';
import { migrateDatabase } from '@inyeon/server/db/migrate';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../../support/server';

async function databaseAfter(migrationCount: number) {
  const { settings, remove } = await createStorage();
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
  // The job queue warns of a pool without these.
  pool.on('error', console.error).on('connect', (client) => client.on('error', console.error));
  onTestFinished(async () => void (await pool.end().then(remove)));

  const migrationsFolder = settings.MEDIA_DIR;
  await cp(new URL('../../../server/migrations', import.meta.url), migrationsFolder, { recursive: true });
  const journal = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(drizzle({ client: pool }), { migrationsFolder });
  return pool;
}

test('cards that 1.0.0 stored stay whole, and their tags gain the keys that the filter looks for', async () => {
  const pool = await databaseAfter(1);
  const companyId = randomUUID();
  await pool.query(`insert into companies (id, biz_no, name) values ($1, '1234567891', '가람')`, [companyId]);
  for (const tags of [[], ['전시회'], ['VIP 고객', 'vip고객', 'CAFÉ', `a,"b" {c}`, 'NULL']]) {
    await pool.query(
      `insert into cards (company_id, owner_id, share_scope, source, written_at, updated_at, in_owners_book,
         full_text, open_text, sort_key, name, company_name, tags)
       values ($1, gen_random_uuid(), 'team', 'manual', now(), now(), true, '', '', '', '홍길동', '', $2)`,
      [companyId, tags],
    );
  }
  const allCards = async () => (await pool.query('select * from cards order by change_no')).rows;
  const before = await allCards();

  await migrateDatabase(pool);

  expect(before).toHaveLength(3);
  expect(await allCards()).toEqual(before.map((card) => ({ ...card, tag_keys: card.tags.map(tagKey) })));
});
