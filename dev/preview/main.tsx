import '../../global.css';
import './preview.css';
import { AppRegistry, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createBrowserDevice } from '../standIns/browser/createBrowserDevice';

const NOTCHED_PHONE_MIN_HEIGHT = 800;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const device = createBrowserDevice();

function PreviewRoot() {
  const isNotched = useWindowDimensions().height >= NOTCHED_PHONE_MIN_HEIGHT;
  return (
    <SafeAreaInsetsContext
      value={isNotched ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}
    >
      <App device={device} />
    </SafeAreaInsetsContext>
  );
}

AppRegistry.registerComponent('Preview', () => PreviewRoot);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
