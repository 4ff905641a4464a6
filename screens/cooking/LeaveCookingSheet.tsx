import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { RowSeparator } from '../../components/RowSeparator';

interface LeaveCookingSheetProps {
  onPostpone(): void;
  onFinish(): void;
  onAbandon(): void;
  onClose(): void;
}

export function LeaveCookingSheet({
  onPostpone,
  onFinish,
  onAbandon,
  onClose,
}: LeaveCookingSheetProps) {
  return (
    <ModalSheet
      title="Leave this recipe?"
      onClose={onClose}
      footer={<LabelButton label="Keep cooking" onPress={onClose} />}
    >
      <View className="-mx-3.5">
        <ListRow
          icon={Clock}
          title="Finish later"
          subtitle="Timers keep running. Pick it up from Home."
          onPress={onPostpone}
        />
        <RowSeparator />
        <ListRow
          icon={CircleCheck}
          title="I’ve finished"
          subtitle="Skip the other steps and update the pantry."
          onPress={onFinish}
        />
        <RowSeparator />
        <ListRow
          icon={CircleX}
          isDestructive
          title="Stop cooking"
          subtitle="Timers stop and the pantry stays as it is."
          onPress={onAbandon}
        />
      </View>
    </ModalSheet>
  );
}
