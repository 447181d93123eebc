import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { calculateDistanceKm, type Coordinates } from '@/domain/distance';
import type { PermissionStatus } from '@/platform/device';
import { useForegroundEffect } from './useForegroundEffect';

/** A smaller change is noise in the fix, and would reload and scroll a list that is sorted by distance. */
const MIN_MOVEMENT_KM = 0.1;

export type PositionStatus = 'idle' | 'loading' | 'ready' | 'denied' | 'unavailable';

interface PositionState {
  status: PositionStatus;
  /** Null unless `status` is `ready`. */
  position: Coordinates | null;
}

function applyPosition(state: PositionState, position: Coordinates | null): PositionState {
  if (!position) return { status: 'unavailable', position };
  const isStationary = state.position !== null && calculateDistanceKm(state.position, position) < MIN_MOVEMENT_KM;
  return isStationary ? state : { status: 'ready', position };
}

function applyPermission(state: PositionState, permission: PermissionStatus): PositionState {
  if (permission === 'denied') return { status: 'denied', position: null };
  // With a position, `requestable` means that a one-time grant has expired.
  if (permission === 'requestable') return state.position ? { status: 'unavailable', position: null } : state;
  return state.status === 'denied' ? { status: 'idle', position: null } : state;
}

/**
 * The device's position, for distances. Only `requestPosition` prompts for the permission. A requested position is read
 * again whenever the screen comes into view. With `shouldReadOnMount`, it is also read without a request if the
 * permission is already granted.
 */
export function usePosition({ shouldReadOnMount = false } = {}) {
  const { locationProvider, permissionManager } = useAdapters();
  const isFocused = useIsFocused();
  const [state, setState] = useState<PositionState>({ status: 'idle', position: null });
  const isRequestedRef = useRef(shouldReadOnMount);

  async function readPosition(): Promise<void> {
    setState((previous) => (previous.position ? previous : { status: 'loading', position: null }));
    const fix = await locationProvider.getCurrentPosition('coarse').catch(() => null);
    setState((previous) => applyPosition(previous, fix?.coordinates ?? null));
  }

  async function refreshState(): Promise<void> {
    if (!isFocused) return;
    const permission = await permissionManager.checkPermission('location');
    if (permission === 'granted' && isRequestedRef.current) return readPosition();
    setState((previous) => applyPermission(previous, permission));
  }

  async function requestPosition(): Promise<void> {
    isRequestedRef.current = true;
    if ((await permissionManager.requestPermission('location')) === 'granted') await readPosition();
    else setState({ status: 'denied', position: null });
  }

  const handleFocusChange = useEffectEvent(refreshState);
  useEffect(() => void handleFocusChange(), [isFocused]);
  useForegroundEffect(refreshState);

  return { ...state, requestPosition };
}
