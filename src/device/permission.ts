import { type PermissionResponse, PermissionStatus as ExpoPermissionStatus } from 'expo';

import type { PermissionStatus } from '../services/permission';

export function getPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  switch (status) {
    case ExpoPermissionStatus.GRANTED:
      return 'granted';
    case ExpoPermissionStatus.UNDETERMINED:
      return 'undetermined';
    case ExpoPermissionStatus.DENIED:
      return canAskAgain ? 'denied' : 'blocked';
  }
}
