import { ErrorBoundary } from './components/ErrorBoundary';
import { UiProviders } from './components/UiProviders';
import { AppNavigation } from './navigation/AppNavigation';
import { type Device, DeviceProvider } from './services/device';

export function App({ device }: { device: Device }) {
  return (
    <DeviceProvider device={device}>
      <UiProviders>
        <ErrorBoundary onError={device.splashScreen.hide}>
          <AppNavigation />
        </ErrorBoundary>
      </UiProviders>
    </DeviceProvider>
  );
}
