import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { fetch } from 'expo/fetch';
import { z } from 'zod';
import { useSessionStore } from '../../store/sessionStore.ts';
import { ApiError } from '../api/ApiError.ts';
import { REQUEST_TIMEOUT_MS } from '../api/client.ts';
import { signOut } from '../authService.ts';
import { getServerUrl, saveServerUrl } from '../platform/serverUrl';

const apiDescriptionSchema = z.object({
  info: z.object({ title: z.literal('Sagitta') }),
});

/** Returns a validation code, or null if Sagitta answers at `url`. The request carries no session. */
async function findServerProblem(url: string): Promise<string | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url + systemRoutes.getOpenApiDocument.path, {
      credentials: 'omit',
      redirect: 'manual',
      signal: controller.signal,
    });
    const { status } = response;
    if (status >= 300 && status < 400) return 'server_redirects';
    if (status === 429 || status >= 500) return 'server_unavailable';
    apiDescriptionSchema.parse(JSON.parse(await response.text()));
    return null;
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) {
      return 'server_not_sagitta';
    }
    return controller.signal.aborted ? 'server_timeout' : 'server_unreachable';
  } finally {
    clearTimeout(timer);
  }
}

/** Rejects with an error for the field `address` unless Sagitta answers at `url`. */
export async function checkServer(url: string): Promise<void> {
  const problem = await findServerProblem(url);
  if (problem) {
    throw new ApiError('validation_failed', { fields: { address: problem } });
  }
}

/** Ends the previous server's session first. Its drafts stay on the phone. */
export async function changeServer(url: string): Promise<void> {
  if (useSessionStore.getState().token && url !== getServerUrl()) {
    await signOut();
  }
  await saveServerUrl(url);
}
