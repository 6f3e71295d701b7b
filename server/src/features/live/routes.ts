import { LIVE_PATH } from '@domain/api/live';
import websocket from '@fastify/websocket';
import type { Routes } from '../../platform/routing';
import { openRooms } from './rooms';
import { servePhone } from './serve-phone';

const LARGEST_MESSAGE_BYTES = 16 * 1024;

export const liveRoutes: Routes = async (api, services) => {
  const rooms = openRooms(services);
  await api.register(websocket, {
    options: { maxPayload: LARGEST_MESSAGE_BYTES },
    // A polite close would hold up the shutdown for every phone that has lost its signal.
    preClose(done) {
      rooms.close();
      // Nothing answers an upgrade from here on, and its socket would keep the server open.
      api.server.on('upgrade', (_request, socket) => socket.destroy());
      for (const socket of api.websocketServer.clients) socket.terminate();
      api.websocketServer.close(() => done());
    },
  });

  api.get(
    LIVE_PATH,
    {
      websocket: true,
      config: { access: 'own-credential' },
      schema: { summary: 'A WebSocket of change hints, notifications and sensor values' },
    },
    socket => servePhone(services, rooms, socket),
  );
};
