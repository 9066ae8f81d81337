import { useSyncExternalStore } from 'react';

import type { AppState } from '../../src/services/appLock';
import type { PermissionStatus } from '../../src/services/permission';
import type { Unsubscribe } from '../../src/services/sensors';
import type { Pose } from './deviceRotation';
import { createScenePicture, type Picture } from './picture';

export const LOCATION_STATES = [
  'good',
  'low accuracy',
  'mocked',
  'no fix',
  'denied',
  'blocked',
] as const;
export type LocationState = (typeof LOCATION_STATES)[number];

export const PASSCODE_STATES = ['accepted', 'refused', 'not set'] as const;

/** The simulated phone's state. The controls write it and the stand-ins read it. */
interface DeviceState extends Pose {
  picture: Picture;
  cameraPermission: PermissionStatus;
  locationState: LocationState;
  appState: AppState;
  passcodeState: (typeof PASSCODE_STATES)[number];
  /** The text of a QR code that the scanner has yet to report. */
  pendingQrText: string | null;
}

const listeners = new Set<() => void>();

let deviceState: DeviceState = {
  picture: createScenePicture('before'),
  headingDeg: 90,
  pitchDeg: -10,
  rollDeg: 0,
  cameraPermission: 'granted',
  locationState: 'good',
  appState: 'active',
  passcodeState: 'accepted',
  pendingQrText: null,
};

export function getDeviceState(): DeviceState {
  return deviceState;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  deviceState = { ...deviceState, ...changes };
  listeners.forEach((listener) => listener());
}

function addListener(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `onChange` whenever the value of `key` changes. */
export function watchDeviceState(key: keyof DeviceState, onChange: () => void): Unsubscribe {
  let previousValue = deviceState[key];
  return addListener(() => {
    if (deviceState[key] === previousValue) return;
    previousValue = deviceState[key];
    onChange();
  });
}

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(addListener, getDeviceState);
}
