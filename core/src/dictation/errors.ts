export const dictationErrorStatuses = {
  recording_unsupported: 415,
  speech_not_recognized: 422,
  dictation_not_configured: 501,
  transcription_failed: 502,
  transcription_timeout: 504,
} as const;
