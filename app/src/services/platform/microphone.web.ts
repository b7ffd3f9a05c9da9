/** expo-audio's getRecordingPermissionsAsync would prompt in a browser. */
export function subscribeToMicrophoneDenial(
  listener: (isDenied: boolean) => void,
): () => void {
  const controller = new AbortController();
  navigator.permissions.query({ name: 'microphone' }).then(
    (permission) => {
      const reportState = (): void => listener(permission.state === 'denied');
      permission.addEventListener('change', reportState, {
        signal: controller.signal,
      });
      reportState();
    },
    // Firefox before 132 doesn't know the name. A denial then shows when recording starts.
    () => undefined,
  );
  return () => controller.abort();
}
