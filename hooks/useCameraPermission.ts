import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from '../services/device';

const QUERY_KEY = ['cameraPermission'];

/** `status` is read again when the app returns to the foreground, as it does from the system settings. */
export function useCameraPermission() {
  const { camera } = useDevice();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      const current = await camera.getPermission();
      // After one refusal Android can report `undetermined`, which would prompt again at once.
      const wasDenied = queryClient.getQueryData(QUERY_KEY) === 'denied';
      return wasDenied && current === 'undetermined' ? 'denied' : current;
    },
    staleTime: 0,
  });
  const request = useCallback(async () => {
    const answer = await camera.requestPermission();
    // A read that began before the answer must not replace it.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, answer);
  }, [camera, queryClient]);
  return { status, request };
}
