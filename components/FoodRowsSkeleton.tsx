import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const NAME_WIDTHS = ['w-3/5', 'w-4/5', 'w-1/2', 'w-3/4', 'w-2/3', 'w-7/12'];

export function FoodRowsSkeleton({ label }: { label: string }) {
  return (
    <SkeletonGroup label={label}>
      <RowGroup>
        {NAME_WIDTHS.map(nameWidth => (
          <View
            key={nameWidth}
            className="flex-row items-center gap-3 px-3.5 py-2"
          >
            <SkeletonBlock className="h-11 w-11" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className={`h-3 ${nameWidth}`} />
              <SkeletonBlock className="h-2.5 w-1/2" />
            </View>
            <SkeletonBlock className="h-3 w-10" />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
