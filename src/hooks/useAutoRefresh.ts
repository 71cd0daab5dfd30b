import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../constants/limits';
import { setDeviceOffline } from '../services/actions';
import { isReportedOffline } from '../services/connectivity';
import { refreshDueAddresses, refreshOnResume } from '../services/refresh';
import { useAppDispatch, useAppSelector } from './useStore';

function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

function useIntervalRefresh(): void {
  const dispatch = useAppDispatch();
  const refreshMinutes = useAppSelector((state) => state.settings.refreshMinutes);
  useEffect(() => {
    if (refreshMinutes === 0) return;
    const timer = setInterval(() => {
      if (isInForeground()) void dispatch(refreshDueAddresses());
    }, refreshMinutes * MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch, refreshMinutes]);
}

function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(refreshOnResume());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshOnResume());
    });
    return () => subscription.remove();
  }, [dispatch]);
}

function useReconnectRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let wasOffline: boolean | undefined;
    const subscription = addNetworkStateListener((networkState) => {
      const isOffline = isReportedOffline(networkState);
      // Android also sends this event for changes such as signal strength.
      if (isOffline === wasOffline) return;
      wasOffline = isOffline;
      dispatch(setDeviceOffline(isOffline));
      if (!isOffline && isInForeground()) void dispatch(refreshOnResume());
    });
    return () => subscription.remove();
  }, [dispatch]);
}

export function useAutoRefresh(): void {
  useIntervalRefresh();
  useForegroundRefresh();
  useReconnectRefresh();
}
