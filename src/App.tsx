import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/ErrorBoundary';
import {OverlayHost} from './components/overlays/OverlayHost';
import {ToastHost, showProblem} from './components/overlays/toast';
import {StoreContext, useAppStore, useData} from './hooks/useStore';
import {RootNavigator} from './navigation/RootNavigator';
import {WelcomeScreen} from './screens/welcome/WelcomeScreen';
import type {Services} from './services';
import {createAppStore} from './store';
import {ThemeProvider} from './themes/ThemeProvider';

function Themed() {
  const {services} = useAppStore();
  const loaded = useData(state => state.loaded);
  const palette = useData(state => state.settings.palette);
  const mode = useData(state => state.settings.themeMode);
  const accepted = useData(state => state.settings.disclaimerAccepted);
  // OK lets the user in even when it cannot be stored, so that Import is in reach.
  const [welcomed, setWelcomed] = useState(false);
  useEffect(() => services.systemTheme.setMode(mode), [services, mode]);

  // Nothing is drawn before the settings are known, so no wrong theme flashes.
  return (
    loaded && (
      <ThemeProvider palette={palette} mode={mode}>
        <ErrorBoundary>
          <OverlayHost Picker={services.Picker}>
            {accepted || welcomed ? (
              <RootNavigator />
            ) : (
              <WelcomeScreen onDone={() => setWelcomed(true)} />
            )}
          </OverlayHost>
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    )
  );
}

export function App({services}: {services: Services}) {
  const [store] = useState(() => createAppStore(services, showProblem));
  useEffect(() => store.start(), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreContext value={store}>
          <Themed />
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
