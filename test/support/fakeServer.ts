import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

import type { ErrorResponse, ScanEvent, ScanResult } from '@/types/api';

import { buildScanResult } from './factories';

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: ScanResult | ErrorResponse | string;
  /** Holds the reply until `releaseReplies` is called. */
  isDelayed?: boolean;
}

/** A real HTTP and WebSocket server on loopback that gives scripted replies. */
export class FakeServer {
  uploadReply: Reply = { body: buildScanResult() };
  deleteReply: Reply = { status: 204 };
  readonly uploads: FormData[] = [];
  readonly deleteRequestIds: string[] = [];

  private readonly events = new EventEmitter();
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  private readonly socketServer = new WebSocketServer({ server: this.httpServer });

  /** Returns the base URL. */
  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop() {
    this.socketServer.clients.forEach((socket) => socket.terminate());
    this.httpServer.close().closeAllConnections();
  }

  waitForUpload() {
    return once(this.events, 'upload');
  }

  releaseReplies() {
    this.events.emit('release');
  }

  countSockets() {
    return this.socketServer.clients.size;
  }

  sendEvent(event: ScanEvent) {
    this.socketServer.clients.forEach((socket) => socket.send(JSON.stringify(event)));
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'DELETE') {
      this.deleteRequestIds.push(request.url.replace('/v1/scans/', ''));
      return this.sendReply(response, this.deleteReply);
    }

    // A cancelled upload ends without a complete body.
    const body = await buffer(request).catch(() => null);
    if (!body) return;

    const headers = { 'content-type': request.headers['content-type'] };
    this.uploads.push(await new Response(body, { headers }).formData());
    this.events.emit('upload');
    return this.sendReply(response, this.uploadReply);
  }

  private async sendReply(response: ServerResponse, reply: Reply) {
    const { status = 200, headers, body, isDelayed } = reply;
    if (isDelayed) await once(this.events, 'release');
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }
}
