import { createServer, type Server } from 'node:http';
import { HttpStatus } from '@nestjs/common';
import type { FakeSmtpServer } from './FakeSmtpServer.js';

/** Serves `GET /messages?to=address`, from which the demo seeder and the browser tests read sign-in codes. */
export const createInboxServer = (smtpServer: FakeSmtpServer): Server =>
  createServer((request, response) => {
    const url = URL.parse(request.url ?? '', 'http://localhost');
    const recipient = url?.searchParams.get('to');
    if (request.method !== 'GET' || url?.pathname !== '/messages' || !recipient) {
      response.writeHead(HttpStatus.NOT_FOUND).end('expected GET /messages?to=address');
      return;
    }
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(smtpServer.findMessages(recipient)));
  });
