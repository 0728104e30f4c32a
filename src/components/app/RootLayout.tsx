import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { t } from '@/i18n';
import { isNewerSchemaError } from '@/state/appContext';
import { readPreferences } from '@/state/preferences';
import { useServices } from '@/state/useApp';
import { useLaunch } from '@/state/useLaunch';
import { fontAssets } from '@/ui/fonts';

import { FailureScreen } from './FailureScreen';
import { LaunchedApp } from './LaunchedApp';
import { ThemeProvider } from './ThemeProvider';

export function RootLayout() {
  const { keyValueStore } = useServices();
  const { launch, retry } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = launch.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  if (launch.status === 'failed') {
    const cause = isNewerSchemaError(launch.error) ? 'newerVersion' : 'open';
    return (
      <ThemeProvider {...readPreferences(keyValueStore)}>
        <FailureScreen
          title={t(`common.errors.${cause}Title`)}
          message={t(`common.errors.${cause}Message`)}
          actionLabel={t('common.retry')}
          onAction={retry}
        />
      </ThemeProvider>
    );
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <LaunchedApp app={launch.app} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
