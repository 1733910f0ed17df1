import type { Realtime } from '../../realtime/realtime.js';

export interface PushGateway {
  send(userId: string, payload: { notificationId: string }): Promise<void>;
}

/** Delivers over the Socket.IO connections of the user's apps. */
export function createSocketPushGateway(realtime: Realtime): PushGateway {
  return {
    send(userId, payload) {
      realtime.emitToUser(userId, 'push', payload);
      return Promise.resolve();
    },
  };
}
