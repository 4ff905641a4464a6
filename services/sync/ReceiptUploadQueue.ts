import { v4 as createUuid } from 'uuid';
import { array, object, string } from 'yup';
import { Observable } from '../../utils/Observable';
import {
  type ApiClient,
  ApiError,
  type ApiErrorCode,
  type CalendarDate,
  isRejection,
  type ReceiptStatus,
} from '../api';
import type { FileStore } from '../device/storage';
import type { ScopedStorage } from './ScopedStorage';
import { deserialize, serialize } from './storageFormat';

export const MAX_PHOTOS_PER_RECEIPT = 4;

/** `parsed` and `failed` are the server's results; `rejected` means that it refused the photos. */
const STAGES = ['waiting', 'parsing', 'parsed', 'failed', 'rejected'] as const;

const STAGE_BY_STATUS: Record<ReceiptStatus, QueuedReceipt['stage']> = {
  queued: 'parsing',
  parsing: 'parsing',
  review: 'parsed',
  confirmed: 'parsed',
  failed: 'failed',
};

export interface QueuedReceipt {
  receiptId: string;
  photoIds: string[];
  capturedOn: CalendarDate;
  stage: (typeof STAGES)[number];
  /** Why the stage is `rejected`. */
  errorCode?: ApiErrorCode;
}

const uploadSchema = object({
  receiptId: string().required(),
  photoIds: array(string().required()).min(1).required(),
  capturedOn: string().required(),
  stage: string().oneOf(STAGES).required(),
}).required();

export function isInProgress({ stage }: QueuedReceipt): boolean {
  return stage === 'waiting' || stage === 'parsing';
}

export async function readUploads(
  storage: ScopedStorage,
): Promise<QueuedReceipt[]> {
  const isUpload = (data: unknown) =>
    uploadSchema.isValidSync(data, { strict: true });
  const entries = await storage.readEntries();
  return entries.flatMap(
    ([, text]) => deserialize<QueuedReceipt>(text, isUpload) ?? [],
  );
}

interface ReceiptUploadQueueOptions {
  api: ApiClient;
  storage: ScopedStorage;
  fileStore: FileStore;
  onEnqueued?: () => void;
}

/** Holds a scan's photos on disk from capture until the user has seen the result. */
export class ReceiptUploadQueue {
  readonly uploads = new Observable<QueuedReceipt[]>([]);

  constructor(private readonly options: ReceiptUploadQueueOptions) {}

  async load(): Promise<void> {
    this.uploads.set(await readUploads(this.options.storage));
  }

  /** Stores the photos, top section first, and returns the id that the receipt will have. */
  async enqueue(
    photoUris: string[],
    capturedOn: CalendarDate,
  ): Promise<string> {
    const { fileStore, storage, onEnqueued } = this.options;
    const upload: QueuedReceipt = {
      receiptId: createUuid(),
      photoIds: await Promise.all(
        photoUris.map(uri => fileStore.savePhoto(uri)),
      ),
      capturedOn,
      stage: 'waiting',
    };
    await storage.setItem(upload.receiptId, serialize(upload));
    this.uploads.set([...this.uploads.get(), upload]);
    onEnqueued?.();
    return upload.receiptId;
  }

  /** Forgets the upload and deletes its photos from this device. */
  async remove(receiptId: string): Promise<void> {
    const { fileStore, storage } = this.options;
    const upload = this.find(receiptId);
    if (upload) {
      this.uploads.set(this.uploads.get().filter(other => other !== upload));
      await storage.removeItem(receiptId);
      await Promise.all(upload.photoIds.map(id => fileStore.deletePhoto(id)));
    }
  }

  /** Advances each upload by one request. One failure does not hold up the others, but rejects at the end. */
  async advanceUploads(): Promise<void> {
    const errors: unknown[] = [];
    for (const upload of this.uploads.get().filter(isInProgress)) {
      await this.advanceUpload(upload).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async advanceUpload(upload: QueuedReceipt): Promise<void> {
    const { api } = this.options;
    try {
      const { status } =
        upload.stage === 'waiting'
          ? await api.post('/receipts', { body: await this.buildForm(upload) })
          : await api.get('/receipts/{id}', { path: { id: upload.receiptId } });
      await this.update({ ...upload, stage: STAGE_BY_STATUS[status] });
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      await this.update({
        ...upload,
        stage: 'rejected',
        errorCode: error.code,
      });
    }
  }

  private async buildForm(upload: QueuedReceipt): Promise<FormData> {
    const form = new FormData();
    form.append('id', upload.receiptId);
    form.append('capturedOn', upload.capturedOn);
    for (const photoId of upload.photoIds) {
      await this.options.fileStore
        .appendPhoto(form, 'image', photoId)
        .catch(() => {
          // No retry can bring back a file that the system deleted.
          throw new ApiError(
            'unsupported_image',
            `Photo ${photoId} is not stored`,
          );
        });
    }
    return form;
  }

  private async update(upload: QueuedReceipt): Promise<void> {
    const current = this.find(upload.receiptId);
    if (current && current.stage !== upload.stage) {
      this.uploads.set(
        this.uploads.get().map(other => (other === current ? upload : other)),
      );
      await this.options.storage.setItem(upload.receiptId, serialize(upload));
    }
  }

  private find(receiptId: string): QueuedReceipt | undefined {
    return this.uploads.get().find(upload => upload.receiptId === receiptId);
  }
}
