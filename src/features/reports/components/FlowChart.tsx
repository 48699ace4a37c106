import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line as Rule, Rect, Text } from 'react-native-svg';

import { FONT, ROUND, SPACE } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { Cluster, Line } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { formatDay } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';

import type { Bar } from '../figures';
import type { Step } from '../periods';

// The hues of Receive and Ship. Inbound is always the left bar, so the two can be told apart without colour.
const SERIES = [
  { key: 'inbound', label: 'In', hue: 'orange' },
  { key: 'outbound', label: 'Out', hue: 'emerald' },
] as const;

const PLOT = { top: 8, height: 144, labels: 22 };
const TEXT = { fontFamily: FONT.regular, fontSize: 12 };
const CHARACTER_WIDTH = 7;
const WIDEST_BAR = 14;
/** The least quantity still shows beside the greatest. */
const LOWEST_BAR = 2;

/** A round number at or above `most`, whose half is whole too. */
function scaleTop(most: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(most, 1)));
  const tops = [1, 1.2, 1.6, 2, 3, 4, 6, 8, 10].map((factor) => Math.round(factor * magnitude));
  return tops.find((top) => top >= most && top % 2 === 0) ?? most;
}

function Plot({ bars, step, width }: { bars: readonly Bar[]; step: Step; width: number }) {
  const { color, hues } = useTheme();
  const top = scaleTop(Math.max(...bars.flatMap((bar) => [bar.inbound, bar.outbound])));
  const left = formatNumber(top).length * CHARACTER_WIDTH + SPACE.sm;
  const slot = (width - left) / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.38);
  const base = PLOT.top + PLOT.height;
  const pattern = step === 'month' ? 'MMM YYYY' : step === 'day' && bars.length <= 7 ? 'ddd' : 'D MMM';
  const labelWidth = (pattern.length + 2) * CHARACTER_WIDTH;
  const labelEvery = Math.ceil(labelWidth / slot);
  return (
    <Svg width={width} height={base + PLOT.labels}>
      {[0, 0.5, 1].map((share) => (
        <G key={share} transform={`translate(0, ${base - share * PLOT.height})`}>
          <Rule x1={left} x2={width} stroke={color.hairline} />
          <Text {...TEXT} fill={color.secondary} x={left - SPACE.xs} y={4} textAnchor="end">
            {formatNumber(share * top)}
          </Text>
        </G>
      ))}
      {bars.flatMap((bar, index) => {
        const centre = left + (index + 0.5) * slot;
        const shapes = SERIES.filter(({ key }) => bar[key] > 0).map(({ key, hue }) => {
          const height = Math.max(LOWEST_BAR, (bar[key] / top) * PLOT.height);
          const box = { x: key === 'inbound' ? centre - barWidth : centre, y: base - height, width: barWidth, height };
          return <Rect key={bar.from + key} {...box} rx={Math.min(barWidth, height) / 2} fill={hues[hue].ink} />;
        });
        if (index % labelEvery !== 0 || centre + labelWidth / 2 > width + 1) return shapes;
        return [
          ...shapes,
          <Text
            key={bar.from}
            {...TEXT}
            fill={color.secondary}
            x={Math.max(centre, labelWidth / 2)}
            y={base + PLOT.labels - SPACE.xs}
            textAnchor="middle">
            {formatDay(bar.from, pattern)}
          </Text>,
        ];
      })}
    </Svg>
  );
}

/** Inbound and outbound as a pair of bars for each part of the period. */
export function FlowChart({ bars, step, measure }: { bars: readonly Bar[]; step: Step; measure: string }) {
  const { hues } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <>
      <Cluster spread>
        <Txt variant="heading" role="heading" aria-level={2}>{`In and out per ${step}`}</Txt>
        <Line>
          <Txt variant="small">{measure}</Txt>
          {SERIES.map(({ key, label, hue }) => (
            <Line key={key} gap="xs">
              <View style={[styles.swatch, { backgroundColor: hues[hue].ink }]} />
              <Txt variant="small">{label}</Txt>
            </Line>
          ))}
        </Line>
      </Cluster>
      <View
        accessible
        role="img"
        aria-label={`Bar chart of in and out per ${step}. Show figures lists them.`}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot bars={bars} step={step} width={width} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: ROUND.full },
  plot: { height: PLOT.top + PLOT.height + PLOT.labels, overflow: 'hidden' },
});
