/**
 * The baseline of `benchmarks/http`: Express with its defaults, and for each request an indexed
 * session SELECT, a data SELECT and `res.json`.
 */
import express from 'express';
import type { AddressInfo } from 'node:net';

import { connectDatabase } from '../src/database/connection';
import { hashToken } from '../src/features/auth/hashing';

const { pool } = connectDatabase(String(process.env.DATABASE_URL), { max: 20 });
const app = express();

app.get('/metrics', (_request, response) => {
  const { user, system } = process.cpuUsage();
  response.send(`process_cpu_seconds_total ${(user + system) / 1e6}\n`);
});

app.use(async (request, response, next) => {
  const { rowCount } = await pool.query(
    'SELECT id, accreditation_hash FROM sessions WHERE token_hash = $1 AND expires_at > now()',
    [hashToken(String(request.headers.authorization).replace('Bearer ', ''))],
  );
  return rowCount ? next() : response.sendStatus(401);
});

app.get('/vehicles', async (request, response) => {
  const { rows } = await pool.query(
    'SELECT position FROM vehicles WHERE $1::text IS NULL OR line_id = $1 ORDER BY id',
    [request.query.lineId],
  );
  response.json(rows.map(({ position }) => position));
});

// One stored document is the cheapest data SELECT that gives the feed.
app.get('/feed', async (_request, response) => {
  const { rows } = await pool.query('SELECT feed FROM conventional_feed');
  response.json(rows[0].feed);
});

const server = app.listen(0, '127.0.0.1', () => {
  const { port } = server.address() as AddressInfo;
  console.log(JSON.stringify({ port, msg: 'listening' }));
});
