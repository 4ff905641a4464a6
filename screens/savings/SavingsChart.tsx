import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { PressableScale } from '../../components/PressableScale';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import type { MonthlySavings, Savings } from '../../services/api';
import { useTheme } from '../../theme/ThemeScope';
import { formatDate } from '../../utils/calendarDate';
import { formatApproximateMoney } from '../../utils/money';

const PLOT_HEIGHT = 132;
const BAR_WIDTH = 14;
const BAR_GAP = 3;
const BAR_RADIUS = 4;
/** A month with no value still shows a mark on the baseline. */
const MIN_BAR_HEIGHT = 3;
const OUTLINE_WIDTH = 1.5;

const SERIES = [
  { key: 'rescued', label: 'Rescued' },
  { key: 'discarded', label: 'Thrown away' },
] as const;

type SeriesKey = (typeof SERIES)[number]['key'];

function formatMonth({ month }: MonthlySavings, pattern: string): string {
  return formatDate(`${month}-01`, pattern);
}

/** Paired bars for each month. Selecting a month shows its figures in the legend. */
export function SavingsChart({ savings }: { savings: Savings }) {
  const { months, currency } = savings;
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selectedMonth = months[selectedIndex];
  const maxValue = Math.max(
    ...months.flatMap(({ rescued, discarded }) => [rescued, discarded]),
  );
  return (
    <SurfaceCard className="gap-3 py-4">
      {selectedMonth && <Legend month={selectedMonth} currency={currency} />}
      <View role="radiogroup" aria-label="Month" className="flex-row px-2">
        {months.map((month, index) => (
          <MonthColumn
            key={month.month}
            month={month}
            currency={currency}
            maxValue={maxValue}
            isSelected={index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

interface LegendProps {
  month: MonthlySavings;
  currency: string;
}

function Legend({ month, currency }: LegendProps) {
  return (
    <View className="gap-2 px-4">
      <Typography variant="overline" color="textSecondary">
        {formatMonth(month, 'MMMM YYYY')}
      </Typography>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        {SERIES.map(({ key, label }) => (
          <View key={key} accessible>
            <Typography variant="heading">
              {formatApproximateMoney(month[key], currency)}
            </Typography>
            <View className="flex-row items-center gap-1.5">
              <Bar series={key} height={BAR_WIDTH} />
              <Typography variant="caption" color="textSecondary">
                {label}
              </Typography>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

interface MonthColumnProps extends LegendProps {
  maxValue: number;
  isSelected: boolean;
  onSelect(): void;
}

function MonthColumn({
  month,
  currency,
  maxValue,
  isSelected,
  onSelect,
}: MonthColumnProps) {
  const figures = SERIES.map(
    ({ key, label }) =>
      `${formatApproximateMoney(month[key], currency)} ${label.toLowerCase()}`,
  );
  const getBarHeight = (value: number) =>
    Math.max(value > 0 ? (value / maxValue) * PLOT_HEIGHT : 0, MIN_BAR_HEIGHT);
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month, 'MMMM')}: ${figures.join(', ')}`}
      onPress={() => onSelect()}
      className={clsx(
        'flex-1 items-center gap-2 rounded-medium py-2.5',
        isSelected && 'bg-surface-muted',
      )}
    >
      <View
        className="flex-row items-end"
        style={{ height: PLOT_HEIGHT, gap: BAR_GAP }}
      >
        {SERIES.map(({ key }) => (
          <Bar key={key} series={key} height={getBarHeight(month[key])} />
        ))}
      </View>
      <Typography
        variant="micro"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
      >
        {formatMonth(month, 'MMM')}
      </Typography>
    </PressableScale>
  );
}

/** Rescued bars are solid and discarded bars are outlined, so colour is not the only difference. */
function Bar({ series, height }: { series: SeriesKey; height: number }) {
  const { colors } = useTheme();
  const isRescued = series === 'rescued';
  return (
    <Svg width={BAR_WIDTH} height={height}>
      <Rect
        x={OUTLINE_WIDTH / 2}
        y={OUTLINE_WIDTH / 2}
        width={BAR_WIDTH - OUTLINE_WIDTH}
        height={height - OUTLINE_WIDTH}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={isRescued ? colors.success : colors.accentSubtle}
        stroke={isRescued ? colors.success : colors.accent}
        strokeWidth={OUTLINE_WIDTH}
      />
    </Svg>
  );
}
