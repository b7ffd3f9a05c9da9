export { useDeviceTranscriber as useTranscriber } from './useDeviceTranscriber.ts';
