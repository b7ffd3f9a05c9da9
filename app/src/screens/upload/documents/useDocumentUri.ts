import { useEffect, useState } from 'react';
import { createFileUri } from '../../../upload/files/createFileUri';
import type { Bytes } from '../../../upload/files/SourceFile.ts';

/** A URI of `bytes` that lasts as long as the component. Undefined until it is ready, and null on failure. */
export function useDocumentUri(bytes: Bytes): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const pendingFile = createFileUri(bytes).catch(() => null);
    void pendingFile.then((file) => setUri(file && file.uri));
    return () => void pendingFile.then((file) => file?.releaseUri());
  }, [bytes]);
  return uri;
}
