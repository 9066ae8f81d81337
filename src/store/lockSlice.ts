import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LockReason = 'launch' | 'timeout' | 'clientScreen';

interface LockState {
  /** Why the owner has to authenticate. It takes effect only while `Settings.isLockOn`. */
  reason: LockReason | null;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: (): LockState => ({ reason: 'launch' }),
  reducers: {
    appLocked: (_lock, action: PayloadAction<LockReason>) => ({ reason: action.payload }),
    appUnlocked: () => ({ reason: null }),
  },
  selectors: { selectLockReason: (lock): LockReason | null => lock.reason },
});

export const { appLocked, appUnlocked } = lockSlice.actions;
export const { selectLockReason } = lockSlice.selectors;
