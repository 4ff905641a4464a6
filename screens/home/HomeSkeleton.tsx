import { View } from 'react-native';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';

function SkeletonRow({
  count,
  className,
}: {
  count: number;
  className: string;
}) {
  return (
    <View className="-mr-5 flex-row gap-2.5 overflow-hidden">
      {Array.from({ length: count }, (_value, index) => (
        <SkeletonBlock key={index} radius="large" className={className} />
      ))}
    </View>
  );
}

export function CarouselSkeleton() {
  return (
    <SkeletonGroup label="Loading recipes">
      <SkeletonRow count={2} className="h-[254px] w-[264px]" />
    </SkeletonGroup>
  );
}

export function HomeSkeleton() {
  return (
    <SkeletonGroup label="Loading your kitchen" className="gap-3 pt-2">
      <SkeletonBlock radius="large" className="h-[108px]" />
      <SkeletonBlock className="mt-2 h-6 w-24" />
      <SkeletonRow count={4} className="h-[130px] w-[98px]" />
      <SkeletonBlock className="mt-2 h-6 w-32" />
      <SkeletonRow count={2} className="h-[254px] w-[264px]" />
    </SkeletonGroup>
  );
}
