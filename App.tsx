import { ErrorBoundary } from './components/ErrorBoundary';
import { UiProviders } from './components/UiProviders';
import { SessionProvider } from './contexts/SessionContext';
import { AppNavigation } from './navigation/AppNavigation';
import { type Device, DeviceProvider } from './services/device';

export function App({ device }: { device: Device }) {
  return (
    <DeviceProvider device={device}>
      <UiProviders>
        <ErrorBoundary onError={device.splashScreen.hide}>
          <SessionProvider>
            {/* A crash in a screen stops here, so the session keeps sending its outbox. */}
            <ErrorBoundary onError={device.splashScreen.hide}>
              <AppNavigation />
            </ErrorBoundary>
          </SessionProvider>
        </ErrorBoundary>
      </UiProviders>
    </DeviceProvider>
  );
}
