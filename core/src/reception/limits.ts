export const HEARTBEAT_INTERVAL_SECONDS = 30;
/** A gateway that is silent for this long is offline, and the admins are alerted. */
export const HEARTBEAT_TIMEOUT_SECONDS = 5 * 60;
export const MAX_REPORTED_REFUSALS = 20;
export const MAX_SCANNERS = 100;
export const DEFAULT_RECEIVER_AE_TITLE = 'SAGITTA';
export const DEFAULT_RECEIVER_PORT = 4242;
