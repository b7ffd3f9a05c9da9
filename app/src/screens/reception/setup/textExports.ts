import { saveFile } from '../../../services/platform/saveFile';
import { getServerUrl } from '../../../services/platform/serverUrl';
import { showErrorToast } from '../../../utils/toasts.ts';

/** The content of gateway.env. */
export function buildGatewaySettings(secret: string): string {
  return `SAGITTA_URL=${getServerUrl()}\nSAGITTA_API_KEY=${secret}`;
}

export function saveTextFile(name: string, text: string): void {
  const bytes = new TextEncoder().encode(`${text}\n`);
  // With text/plain, some browsers append .txt to the name.
  saveFile({ name, bytes, contentType: 'application/octet-stream' }).catch(
    showErrorToast,
  );
}
