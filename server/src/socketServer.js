import { Server } from 'socket.io';
import { findSessionUser } from './repositories/session.repository.js';
import { findUserByAccessToken } from './services/accessToken.service.js';

const STAFF_ROOM = 'staff';
const MAX_CLIENT_PACKET_BYTES = 4096;

const getUserRoom = userId => `user:${userId}`;

/**
 * Sends each "caseChanged" event to the case's member and to staff. Clients connect with the websocket transport
 * and `auth: { accessToken }`, and send nothing else. A socket lasts as long as its session.
 */
export function attachSocketServer(httpServer, context) {
  const socketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
  });

  socketServer.use((socket, next) => {
    const { accessToken } = socket.handshake.auth;
    socket.data.user = findUserByAccessToken(context, accessToken);
    next(socket.data.user ? undefined : new Error('unauthorized'));
  });

  socketServer.on('connection', socket => {
    const { id, role } = socket.data.user;
    socket.join(role === 'staff' ? [getUserRoom(id), STAFF_ROOM] : getUserRoom(id));
  });

  function disconnectEndedSessions(room) {
    const { adapter, sockets } = socketServer.sockets;
    for (const socketId of adapter.rooms.get(room) ?? []) {
      const socket = sockets.get(socketId);
      const { sessionId, role } = socket.data.user;
      if (findSessionUser(context.database, sessionId)?.role !== role) {
        socket.disconnect(true);
      }
    }
  }

  context.events.on('caseChanged', ({ userId, ...event }) => {
    const rooms = [getUserRoom(userId), STAFF_ROOM];
    rooms.forEach(disconnectEndedSessions);
    socketServer.to(rooms).emit('caseChanged', event);
  });

  return socketServer;
}
