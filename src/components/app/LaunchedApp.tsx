import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AppContext } from '@/state/appContext';
import { startBackgroundTasks } from '@/state/backgroundTasks';
import { LaunchedAppContext } from '@/state/useApp';

import { FailureScreen } from './FailureScreen';
import { RootStack } from './RootStack';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';
import { LockGate } from '../lock/LockGate';
import { FirstLaunchScreen } from '../notice/FirstLaunchScreen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.errors.crashTitle')}
      message={t('common.errors.crashMessage')}
      actionLabel={t('common.retry')}
      onAction={resetErrorBoundary}
    />
  );
}

export function LaunchedApp({ app }: { app: AppContext }) {
  const settings = useStore(app.settingsStore);

  useEffect(() => startBackgroundTasks(app), [app]);

  return (
    <LaunchedAppContext value={app}>
      <QueryClientProvider client={app.queryClient}>
        <ThemeProvider {...settings}>
          <LockGate>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {settings.disclaimerAcceptedAt ? <RootStack /> : <FirstLaunchScreen />}
            </ErrorBoundary>
            <ToastHost />
          </LockGate>
        </ThemeProvider>
      </QueryClientProvider>
    </LaunchedAppContext>
  );
}
