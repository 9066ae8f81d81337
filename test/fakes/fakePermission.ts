import type { PermissionStatus } from '../../src/services/permission';

/** Granted until a test calls `setPermission`. */
export function createFakePermission() {
  let status: PermissionStatus = 'granted';
  let requestResult: PermissionStatus = 'granted';
  return {
    getPermission: jest.fn(() => Promise.resolve(status)),
    requestPermission: jest.fn(() => {
      status = requestResult;
      return Promise.resolve(status);
    }),
    /** `statusAfterRequest` is the user's answer to the system prompt. */
    setPermission: (currentStatus: PermissionStatus, statusAfterRequest = currentStatus) => {
      status = currentStatus;
      requestResult = statusAfterRequest;
    },
  };
}
