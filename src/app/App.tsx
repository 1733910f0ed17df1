import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ServicesContext, type Services } from '../shared/ports/services';
import { useSessionManager } from '../shared/session/hooks';
import { DialogHost, Logo, ToastHost } from '../shared/ui';
import { IsDarkContext } from '../shared/ui/theme';
import { RecoveryScreen } from './RecoveryScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

function SessionSwitch() {
  const sessionManager = useSessionManager();
  const session = useStore(sessionManager.store);
  useEffect(() => void sessionManager.restore(), [sessionManager]);
  switch (session.status) {
    case 'loading':
      return (
        <View className="flex-1 items-center justify-center bg-background">
          <Logo size={96} />
        </View>
      );
    case 'signedOut':
      return <SignedOutApp />;
    case 'signedIn':
      return <SignedInApp key={session.user.id} session={session} />;
  }
}

export function App({ services }: { services: Services }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <IsDarkContext value={isDark}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary
                FallbackComponent={RecoveryScreen}
                onError={error => services.logger.logError('app.render', error)}
              >
                <SessionSwitch />
              </ErrorBoundary>
              <ToastHost />
              <DialogHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </IsDarkContext>
    </ServicesContext>
  );
}
