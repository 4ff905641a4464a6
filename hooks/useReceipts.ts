import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useApi } from '../contexts/SessionContext';
import {
  hasErrorCode,
  type ReceiptConfirmation,
  type ReceiptSummary,
} from '../services/api';
import { useDevice } from '../services/device';
import { useFlushOutbox, useSynchronize } from './useSync';

const PARSE_POLL_INTERVAL_MS = 1_000;
const PHOTO_GC_TIME_MS = 60_000;
const HISTORY_KEY = ['receiptHistory'];

function getReceiptKey(id: string) {
  return ['receipt', id];
}

export function isBeingParsed({ status }: ReceiptSummary): boolean {
  return status === 'queued' || status === 'parsing';
}

/** Not cached after its screen closes, because its duplicate status depends on every other receipt. */
export function useReceipt(id: string, { isEnabled }: { isEnabled: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: getReceiptKey(id),
    queryFn: ({ signal }) =>
      api.get('/receipts/{id}', { path: { id }, signal }),
    enabled: isEnabled,
    gcTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && isBeingParsed(data) ? PARSE_POLL_INTERVAL_MS : false,
  });
}

export function useReceiptHistory() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/receipts', { query: { page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => {
      const loadedCount = pages.flatMap(page => page.receipts).length;
      const hasMore =
        lastPage.receipts.length > 0 && loadedCount < lastPage.totalCount;
      return hasMore ? pages.length + 1 : undefined;
    },
    // A receipt that is added between two requests repeats another on the next page.
    select: ({ pages }) => [
      ...new Map(
        pages.flatMap(page => page.receipts).map(entry => [entry.id, entry]),
      ).values(),
    ],
    staleTime: 0,
  });
}

/** A photo that is still on this device, or one that the server holds. */
export type PhotoSource =
  { photoId: string } | { receiptId: string; index: number };

/** Resolves to a URI that an Image can show. The server's photos need the token, so they become data URIs. */
export function useReceiptPhoto(source: PhotoSource) {
  const api = useApi();
  const { fileStore } = useDevice();
  return useQuery({
    queryKey: ['receiptPhoto', source],
    queryFn: async ({ signal }) => {
      if ('photoId' in source) {
        return fileStore.getPhotoUri(source.photoId);
      }
      const bytes = await api.get('/receipts/{id}/images/{index}', {
        path: { id: source.receiptId, index: source.index },
        responseType: 'arraybuffer',
        signal,
      });
      return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
    },
    staleTime: Infinity,
    gcTime: PHOTO_GC_TIME_MS,
  });
}

/** Succeeds once the pantry holds the new items. A retry adds nothing. */
export function useConfirmReceipt(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const synchronize = useSynchronize();
  return useMutation({
    mutationFn: (body: ReceiptConfirmation) =>
      api.post('/receipts/{id}/confirm', { path: { id }, body }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
      return synchronize();
    },
    // Another phone confirmed the same purchase first; the refetched receipt says which.
    onError: async error => {
      if (
        hasErrorCode(error, 'duplicate_receipt', 'possible_duplicate_receipt')
      ) {
        await queryClient.invalidateQueries({ queryKey: getReceiptKey(id) });
      }
    },
  });
}

export function useUndoReceipt(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const synchronize = useSynchronize();
  const flushOutbox = useFlushOutbox();
  return useMutation({
    mutationFn: async () => {
      // The server keeps the items that were touched, so it needs this device's edits first.
      await flushOutbox();
      return api.post('/receipts/{id}/undo', { path: { id } });
    },
    onSuccess: () => {
      synchronize();
      queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
      queryClient.invalidateQueries({ queryKey: getReceiptKey(id) });
    },
  });
}

export function useDeleteReceipt(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/receipts/{id}', { path: { id } }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    },
  });
}
