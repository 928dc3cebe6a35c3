import { sql } from 'kysely';

export const up = async (db) => {
  await db.schema
    .alterTable('services')
    .addColumn('withdrawn', 'integer', (column) => column.notNull().defaultTo(sql.lit(0)))
    .execute();
  const suspended = db.selectFrom('users').select('id').where('status', '=', 'suspended');
  await db
    .updateTable('services')
    .set({ withdrawn: 1 })
    .where('providerId', 'in', suspended)
    .execute();
};
