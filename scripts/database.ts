import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/larderly?sslmode=disable';

export function createDatabaseName(purpose: string): string {
  return `larderly_${purpose}_${randomUUID().slice(0, 8)}`;
}

/** Returns the address of another database on the server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseName: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string) {
  await queryDatabase(
    'postgres',
    `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
  );
}

export async function dropDatabase(databaseName: string) {
  await queryDatabase(
    'postgres',
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
