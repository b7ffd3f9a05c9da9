import {
  LOGO_CONTENT_TYPES,
  logoRoutes,
  MAX_LOGO_BYTES,
} from '@sagitta/core/logos/routes.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { pickFileIntoMemory } from '../upload/files/pickFileIntoMemory.ts';
import { pickFiles } from '../upload/files/pickFiles';
import { useRecordQuery, type ApiQuery } from './api/hooks.ts';
import { postBytes } from './api/postBytes.ts';
import { setRouteData } from './api/queryClient.ts';

const UPLOAD_TIMEOUT_MS = 60_000;

export function useLogoQuery(
  id: string | null,
): ApiQuery<typeof logoRoutes.getLogo> {
  return useRecordQuery(logoRoutes.getLogo, id, { staleTime: Infinity });
}

/** `mutate` lets the user pick an image, and uploads it. */
export function useLogoUpload(
  onUploaded: (logoId: string) => void,
): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const file = await pickFileIntoMemory(
        () => pickFiles({ mode: 'file', contentTypes: LOGO_CONTENT_TYPES }),
        MAX_LOGO_BYTES,
        'logo_unsupported',
      );
      if (!file) return;
      const logo = await postBytes(logoRoutes.createLogo, file.bytes, {
        timeout: UPLOAD_TIMEOUT_MS,
      });
      setRouteData(logoRoutes.getLogo, { params: { id: logo.id } }, logo);
      onUploaded(logo.id);
    },
  });
}
