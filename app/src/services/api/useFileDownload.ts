import type {
  RouteDefinition,
  RouteInput,
} from '@sagitta/core/api/defineRoute.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../../utils/toasts.ts';
import { saveFile } from '../platform/saveFile';
import { fetchBinary } from './fetchBinary.ts';

export type FileDownload = UseMutationResult<void, Error, void>;

/** `mutate` saves the route's response as a file, and shows a failure with a retry. */
export function useFileDownload<
  Route extends RouteDefinition & { responseContentType: string },
>(route: Route, input: RouteInput<Route>, name: string): FileDownload {
  const mutation = useMutation({
    async mutationFn() {
      const bytes = await fetchBinary(route, input);
      await saveFile({ bytes, name, contentType: route.responseContentType });
    },
    onError: (error): void => showErrorToast(error, () => mutation.mutate()),
  });
  return mutation;
}
