import pg from 'pg';
import { ApiError } from '../http/ApiError.ts';
import { BlobNotFoundError } from '../storage/BlobStore.ts';
import { StoreError } from './wrapStoreErrors.ts';

const DISK_FULL_STATE = '53100';
/**
 * Connection exception, insufficient resources, a server that is stopping or
 * starting, and a standby that isn't promoted yet (PostgreSQL manual, appendix A).
 */
const OUTAGE_STATE_PATTERN = /^(08(?!P01)|53|57P|25006)/;
/** pg and pg-pool give these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;
const SOCKET_CALLS = ['getaddrinfo', 'connect', 'read', 'write'];

function isConnectionError(error: unknown): boolean {
  // One error for each address of the host name.
  if (error instanceof AggregateError)
    return error.errors.some(isConnectionError);
  if (!(error instanceof Error)) return false;
  const { message, syscall = '' } = error as NodeJS.ErrnoException;
  // Every other adapter wraps the errors of its sockets.
  return SOCKET_CALLS.includes(syscall) || DRIVER_MESSAGE_PATTERN.test(message);
}

/** Returns null unless `error` says that PostgreSQL or the store can't serve the request. */
export function convertOutage(error: unknown): ApiError | null {
  if (error instanceof StoreError)
    return new ApiError(error.code, error.message);
  if (error instanceof BlobNotFoundError) {
    return new ApiError(
      'stored_file_missing',
      'store lacks a file that the database refers to',
    );
  }
  const state = error instanceof pg.DatabaseError ? (error.code ?? '') : '';
  if (state === DISK_FULL_STATE) {
    return new ApiError('storage_full', "database's disk is full");
  }
  return OUTAGE_STATE_PATTERN.test(state) || isConnectionError(error)
    ? new ApiError('service_unavailable', 'database is unavailable')
    : null;
}
