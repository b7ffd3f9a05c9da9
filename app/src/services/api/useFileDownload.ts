import type {
  RouteDefinition,
  RouteInput,
} from '@sagitta/core/api/defineRoute.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { subscribeToScopeChange } from '../../store/sessionStore.ts';
import { showErrorToast } from '../../utils/toasts.ts';
import { saveFile } from '../platform/saveFile';
import { fetchBinary } from './fetchBinary.ts';

export type FileDownload = UseMutationResult<void, Error, void>;

/** `mutate` saves the route's response as a file, and shows a failure with a retry. */
export function useFileDownload<
  Route extends RouteDefinition & { responseContentType: string },
>(
  route: Route,
  input: RouteInput<Route>,
  name: string,
  onSettled?: () => void,
): FileDownload {
  const mutation = useMutation({
    async mutationFn() {
      // A slow download must not be saved after a sign-out or a tenant switch.
      const controller = new AbortController();
      const unsubscribe = subscribeToScopeChange(() => controller.abort());
      try {
        const bytes = await fetchBinary(route, input, controller.signal);
        await saveFile({ bytes, name, contentType: route.responseContentType });
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      } finally {
        unsubscribe();
      }
    },
    onSettled,
    onError: (error): void => showErrorToast(error, () => mutation.mutate()),
  });
  return mutation;
}
