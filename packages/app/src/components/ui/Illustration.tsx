import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useAppTheme } from "../../theme";

/** Paths in a 160 x 120 box: `fill` is tinted, `outline` is stroked, `accent` is stroked in green. */
const DRAWINGS = {
  strata: {
    fill: "M22 84C44 50 62 50 82 70S118 88 138 62V76C118 102 102 104 82 84S44 64 22 96Z",
    outline:
      "M22 100V58L52 24L72 44L90 32L138 48V100ZM22 84C44 50 62 50 82 70S118 88 138 62M22 96C44 64 62 64 82 84S118 102 138 76M22 72C44 36 62 37 82 56S118 74 136 48M40 100C54 80 66 82 84 100",
    accent: "M104 10L122 26M113 18L120 10",
  },
  hammer: {
    fill: "M26 100L38 72L66 64L88 78L92 100Z",
    outline:
      "M14 100H146M26 100L38 72L66 64L88 78L92 100M38 72L56 84L88 78M56 84L54 100M104 100L108 91L118 93L120 100",
    accent:
      "M82 44L94 52L101 41L107 32C109 26 110 20 109 14C104 19 99 24 95 29ZM101 41L140 67L143 62L104 36M74 52L68 49M79 58L77 62",
  },
  stereonet: {
    fill: "M80 16A44 44 0 0 1 80 104C108 84 108 36 80 16Z",
    outline:
      "M36 60a44 44 0 1 0 88 0a44 44 0 1 0 -88 0M80 10V104M36 60H124M80 16C52 36 52 84 80 104M80 16C108 36 108 84 80 104M47 31Q80 48 113 31M47 89Q80 72 113 89",
    accent: "M54 95C88 90 108 62 106 25",
  },
  compass: {
    fill: "M80 30L91 60H69Z",
    outline:
      "M36 60a44 44 0 1 0 88 0a44 44 0 1 0 -88 0M80 16V22M80 98V104M36 60H42M118 60H124M69 60L80 90L91 60",
    accent: "M80 30L91 60H69Z",
  },
  map: {
    fill: "M62 22L98 34V100L62 88Z",
    outline:
      "M26 34L62 22L98 34L134 22V88L98 100L62 88L26 100ZM62 22V88M98 34V100M26 76C44 56 52 74 62 64S86 72 98 70S118 50 134 54",
    accent: "M108 80L124 68M116 74L120 79M36 54L50 42M43 48L47 53",
  },
  camera: {
    fill: "M60 66a20 20 0 1 0 40 0a20 20 0 1 0 -40 0",
    outline:
      "M40 36H58L65 24H95L102 36H120Q128 36 128 44V90Q128 98 120 98H40Q32 98 32 90V44Q32 36 40 36ZM60 66a20 20 0 1 0 40 0a20 20 0 1 0 -40 0",
    accent: "M66 74L76 58L83 68L87 63L94 74",
  },
  lens: {
    fill: "M40 52a32 32 0 1 0 64 0a32 32 0 1 0 -64 0",
    outline: "M40 52a32 32 0 1 0 64 0a32 32 0 1 0 -64 0M93 77L120 104L128 96L99 69",
    accent:
      "M72 52a3 3 0 0 1 6 0a6 6 0 0 1 -12 0a10 10 0 0 1 20 0a15 15 0 0 1 -30 0a19 19 0 0 1 12 -17",
  },
  fault: {
    fill: "M22 48H78L82 62H22ZM90 66H138V80H94Z",
    outline:
      "M22 32H73L93 100H22ZM22 48H78M22 62H82M22 82H88M85 50H138V100H100ZM90 66H138M94 80H138",
    accent: "M88 18L95 40M89 35L95 40L97 32",
  },
} as const;

export type IllustrationName = keyof typeof DRAWINGS;

/** A small geological line drawing for empty and error states. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useAppTheme();
  const drawing = DRAWINGS[name];
  return (
    <Svg width={176} height={132} viewBox="0 0 160 120" aria-hidden>
      <Circle cx={80} cy={60} r={58} fill={colors.surfaceVariant} />
      <Path d={drawing.fill} fill={colors.primaryContainer} />
      {[
        { path: drawing.outline, color: colors.onSurfaceVariant, width: 1.75 },
        { path: drawing.accent, color: colors.primary, width: 2.5 },
      ].map(({ path, color, width }) => (
        <Path
          key={color}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
