import { SerialQueue } from '../../utils/SerialQueue';
import type { Device, LocalNotification } from '../device';

export type NotificationKind = LocalNotification['kind'];

/** Shared by all schedulers, so that a cancellation at sign-out runs after the writes before it. */
const queue = new SerialQueue();

/** Makes the system's notifications of one kind equal to a list. */
export class NotificationScheduler {
  private previousIds: string[] = [];

  constructor(
    private readonly device: Pick<Device, 'notifications' | 'clock'>,
    private readonly kind: NotificationKind,
  ) {}

  /**
   * Cancels the notifications that `expected` lacks, displayed ones included, and
   * schedules its future ones. One that is due is left for the system to deliver.
   * Each id must start with the kind and change with the timestamp.
   */
  replace(expected: LocalNotification[]): Promise<void> {
    const { notifications, clock } = this.device;
    const expectedIds = expected.map(({ id }) => id);
    return queue.run(async () => {
      const scheduledIds = await notifications.listScheduledIds();
      for (const id of new Set([...scheduledIds, ...this.previousIds])) {
        if (id.startsWith(this.kind) && !expectedIds.includes(id)) {
          await notifications.cancel(id);
        }
      }
      this.previousIds = expectedIds;
      for (const notification of expected) {
        if (notification.timestamp > clock.getCurrentTime().getTime()) {
          await notifications.schedule(notification);
        }
      }
    });
  }
}
