import {
  LOGO_CONTENT_TYPES,
  logoRoutes,
  MAX_LOGO_BYTES,
} from '@sagitta/core/logos/routes.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { pickFiles } from '../upload/files/pickFiles';
import { retainPickedFiles } from '../upload/files/retainPickedFiles.ts';
import { ApiError } from './api/ApiError.ts';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';
import { postBytes } from './api/postBytes.ts';
import { setRouteData } from './api/queryClient.ts';

const UPLOAD_TIMEOUT_MS = 60_000;

export function useLogoQuery(
  id: string | null,
): ApiQuery<typeof logoRoutes.getLogo> {
  return useApiQuery(
    logoRoutes.getLogo,
    { params: { id: id ?? '' } },
    { enabled: id !== null, staleTime: Infinity },
  );
}

async function pickLogoBytes(): Promise<Uint8Array | undefined> {
  const releaseFiles = retainPickedFiles();
  try {
    const [file] = await pickFiles({
      mode: 'file',
      contentTypes: LOGO_CONTENT_TYPES,
    });
    if (file && file.byteCount > MAX_LOGO_BYTES)
      throw new ApiError('logo_unsupported');
    return await file?.readRange(0, file.byteCount);
  } finally {
    releaseFiles();
  }
}

/** `mutate` lets the user pick an image, and uploads it. */
export function useLogoUpload(
  onUploaded: (logoId: string) => void,
): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const bytes = await pickLogoBytes();
      if (!bytes) return;
      const logo = await postBytes(logoRoutes.createLogo, bytes, {
        timeout: UPLOAD_TIMEOUT_MS,
      });
      setRouteData(logoRoutes.getLogo, { params: { id: logo.id } }, logo);
      onUploaded(logo.id);
    },
  });
}
