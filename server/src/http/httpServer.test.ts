import express from 'express';
import { Agent } from 'node:http';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { listen } from './httpServer';

const HOST = '127.0.0.1';

async function startPortEchoServer() {
  const app = express().get('/', (request, response) => response.json(request.socket.remotePort));
  const server = await listen(app, { HOST, PORT: 0 });
  onTestFinished(server.stop);
  return server;
}

it('keeps a connection alive without announcing it', async () => {
  const { port } = await startPortEchoServer();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const sendRequest = () => supertest(`http://${HOST}:${port}`).get('/').agent(agent);

  const [first, second] = [await sendRequest(), await sendRequest()];

  expect([second.body, second.headers.connection]).toEqual([first.body, undefined]);
});

it('names HOST and PORT when it cannot listen', async () => {
  const { port } = await startPortEchoServer();

  await expect(listen(express(), { HOST, PORT: port })).rejects.toThrow(
    `Cannot listen on HOST 127.0.0.1 and PORT ${port} (EADDRINUSE).`,
  );
});
