import { PermissionStatus } from 'expo';

import { getPermissionStatus } from './permission';

it.each([
  { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'undetermined' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'denied' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
])(
  'maps $status with canAskAgain $canAskAgain to $expected',
  ({ status, canAskAgain, expected }) => {
    const granted = status === PermissionStatus.GRANTED;

    expect(getPermissionStatus({ status, canAskAgain, granted, expires: 'never' })).toBe(expected);
  },
);
