import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderScreen } from '../../dev/testing';
import { setIsOnline } from '../../dev/testing/controls';
import { DishImage } from './DishImage';

function DishScreen() {
  return <DishImage imageUrl="/recipes/shakshuka/image" className="h-12" />;
}

it('requests a failed image again on reconnect', async () => {
  const { device } = await renderScreen('Home', DishScreen);
  await setIsOnline(device, false);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  await setIsOnline(device, true);

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});
