import { Canvas, Group, RoundedRect } from "@shopify/react-native-skia";
import type { ReactElement } from "react";

export interface BarsProps {
  bars: { allocated: number; good: number }[];
  width: number;
  height: number;
  colors: { allocated: string; good: string };
}

const widestBar = 36;
const barShareOfSlot = 0.7;
const corner = 4;

/** Imports nothing of the app's, as a browser loads it only once Skia's engine has arrived. */
export default function ClassBars({ bars, width, height, colors }: BarsProps): ReactElement {
  const tallest = Math.max(1, ...bars.flatMap(({ allocated, good }) => [allocated, good]));
  const slot = width / bars.length;
  const barWidth = Math.min(widestBar, slot * barShareOfSlot);

  return (
    <Canvas style={{ width, height }}>
      {bars.map((bar, index) => (
        <Group key={index}>
          {(["allocated", "good"] as const).map((measure) => (
            <RoundedRect
              key={measure}
              x={index * slot + (slot - barWidth) / 2}
              y={height * (1 - bar[measure] / tallest)}
              width={barWidth}
              height={(height * bar[measure]) / tallest}
              r={corner}
              color={colors[measure]}
            />
          ))}
        </Group>
      ))}
    </Canvas>
  );
}
