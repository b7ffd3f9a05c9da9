/** A phone has no global input events. SessionCover and BaseTextInput report its touches and typing. */
export function subscribeToUserInput(_listener: () => void): () => void {
  return () => undefined;
}
