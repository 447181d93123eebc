import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import type { Coordinates } from '@/domain/distance';
import { useForegroundEffect } from './useForegroundEffect';

export type PositionStatus = 'idle' | 'loading' | 'ready' | 'denied' | 'unavailable';

interface PositionState {
  status: PositionStatus;
  /** Null unless `status` is `ready`. */
  position: Coordinates | null;
}

/**
 * The device's position, for distances. Only `requestPosition` prompts for the permission; it resolves with null on a
 * denial or without a fix. A requested position is read again whenever the app returns to the foreground. With
 * `shouldReadOnMount`, it is also read at once if the permission is already granted.
 */
export function usePosition({ shouldReadOnMount = false } = {}) {
  const { locationProvider, permissionManager } = useAdapters();
  const [state, setState] = useState<PositionState>({ status: 'idle', position: null });
  const isRequestedRef = useRef(shouldReadOnMount);

  async function readPosition(): Promise<Coordinates | null> {
    setState((previous) => (previous.position ? previous : { status: 'loading', position: null }));
    const fix = await locationProvider.getCurrentPosition('coarse').catch(() => null);
    const position = fix?.coordinates ?? null;
    setState({ status: position ? 'ready' : 'unavailable', position });
    return position;
  }

  async function refreshState(): Promise<void> {
    const permission = await permissionManager.checkPermission('location');
    // Android reports a denial as `requestable`, so that status changes nothing.
    if (permission === 'requestable') return;
    if (permission === 'denied') setState({ status: 'denied', position: null });
    else if (isRequestedRef.current) await readPosition();
    else setState((previous) => (previous.status === 'denied' ? { status: 'idle', position: null } : previous));
  }

  async function requestPosition(): Promise<Coordinates | null> {
    isRequestedRef.current = true;
    if ((await permissionManager.requestPermission('location')) === 'granted') return readPosition();
    setState({ status: 'denied', position: null });
    return null;
  }

  const handleMount = useEffectEvent(refreshState);
  useEffect(() => void handleMount(), []);
  useForegroundEffect(refreshState);

  return { ...state, requestPosition };
}
