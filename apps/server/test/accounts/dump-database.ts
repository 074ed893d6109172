/** Every row of every table, the job queue's included, as `<schema>.<table> <row as JSON>`. */
async function dumpDatabase(server): Promise<string[]> {
  const pool = server.context.database.$client;
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const lines = [];
  for (const { name } of tables) {
    const { rows } = await pool.query(`SELECT row_to_json(source)::text AS json FROM ${name} AS source`);
    lines.push(...rows.map(({ json }) => `${name} ${json}`));
  }
  return lines;
}

/** Omits the rate limit counters, which every signed-in request changes. */
export async function dumpDatabaseWithoutCounters(server) {
  return (await dumpDatabase(server)).filter((line) => !line.startsWith('public.rate_limit_counters '));
}

export async function findRowsContaining(server, texts: string[]) {
  return (await dumpDatabase(server)).filter((line) => texts.some((text) => line.includes(text)));
}
