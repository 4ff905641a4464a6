import type { PushService } from '../../services/device';

export function createFakePushService() {
  const sentMessages: { userId: string; text: string }[] = [];
  const pushService: PushService = {
    register: async () => 'fake-push-token',
    send: async (userId, text) => {
      sentMessages.push({ userId, text });
    },
  };
  return { ...pushService, sentMessages };
}
