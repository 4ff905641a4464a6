import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { useShowToast } from '../../../components/ToastProvider';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useHousehold } from '../../../hooks/useHousehold';
import { useShoppingRows } from '../../../hooks/useShoppingList';
import { useDevice, useIsOnline } from '../../../services/device';
import { formatShoppingList } from '../../../utils/shoppingRows';

const MAX_AVATAR_COUNT = 3;

/** Who shares the list, and the button that sends it as text. */
export function ShoppingHeaderActions() {
  const { sharing } = useDevice();
  const { members } = useHousehold();
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const showToast = useShowToast();
  const rowsToBuy = useShoppingRows().filter(({ isChecked }) => !isChecked);

  function shareList() {
    sharing
      .shareText(formatShoppingList(rowsToBuy, catalogue))
      .catch(() => showToast({ title: 'Couldn’t share the list. Try again.' }));
  }

  return (
    <>
      {/* Offline, the title bar's badge needs this space. */}
      {isOnline && members.length > 1 && (
        <View className="flex-row gap-1">
          {members.slice(0, MAX_AVATAR_COUNT).map((member, index) => (
            <MemberAvatar
              key={member.id}
              name={member.displayName}
              index={index}
            />
          ))}
        </View>
      )}
      {rowsToBuy.length > 0 && (
        <IconButton icon={Share} label="Share list" onPress={shareList} />
      )}
    </>
  );
}
