import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { MASCOT_COLORS } from "../../constants/colors";
import { useTheme } from "../../contexts/ThemeContext";

const OPEN_EYES = (
  <G stroke="none" fill={MASCOT_COLORS.line}>
    <Ellipse cx={47} cy={63} rx={3} ry={4.2} />
    <Ellipse cx={73} cy={63} rx={3} ry={4.2} />
  </G>
);

const FACES = {
  smiling: (
    <>
      {OPEN_EYES}
      <Path d="M54 70c2 6 10 6 12 0" />
    </>
  ),
  reading: (
    <>
      {OPEN_EYES}
      <G strokeWidth={2.2}>
        <Circle cx={47} cy={63} r={9.5} />
        <Circle cx={73} cy={63} r={9.5} />
        <Path d="M56.5 62c2-2 5-2 7 0" />
      </G>
      <Path d="M56 76c2 3 6 3 8 0" />
    </>
  ),
  puzzled: (
    <>
      {OPEN_EYES}
      <Path d="M42 55l8-3M78 55l-8-3" strokeWidth={2.2} />
      <Path d="M53 75c2-4 5-4 7-1s5 3 7-1" />
      <Path d="M106 22c-8 10-6 15 0 15s8-5 0-15z" fill={MASCOT_COLORS.sweat} stroke="none" />
    </>
  ),
  sleeping: (
    <>
      <Path d="M42 63c2 4 8 4 10 0M68 63c2 4 8 4 10 0" />
      <Circle cx={60} cy={74} r={2.6} strokeWidth={2.2} />
    </>
  ),
  cheering: (
    <>
      <Path d="M42 65c2-6 8-6 10 0M68 65c2-6 8-6 10 0" />
      <Path d="M53 70h14c0 11-14 11-14 0z" fill={MASCOT_COLORS.mouth} />
      <Path d="M106 18v12M100 24h12M14 22v8M10 26h8" stroke={MASCOT_COLORS.sparkle} />
    </>
  )
};

export default function Mascot({ size, expression = "smiling" }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <G
        fill="none"
        stroke={colors.mascotOutline}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M46 103v8h-5M74 103v8h5M24 74c-6 0-10-4-12-10M96 70c6 0 10-4 12-10M60 11V7" />
        <Path
          d="M33 36h54a9 9 0 0 1 9 9v41L78 104H33a9 9 0 0 1-9-9V45a9 9 0 0 1 9-9z"
          fill={MASCOT_COLORS.paper}
        />
        <Path d="M96 86H85a7 7 0 0 0-7 7v11z" fill={MASCOT_COLORS.fold} />
        <Path d="M34 36c0-16 11-25 26-25s26 9 26 25" fill={MASCOT_COLORS.hat} />
        <Path
          d="M20 41c6-6 21-9 40-9s34 3 40 9c-3 5-20 4-40 4s-37 1-40-4z"
          fill={MASCOT_COLORS.hat}
        />
        <Path d="M36 87h28M36 95h18" stroke={MASCOT_COLORS.print} />
        <G stroke="none" fill={MASCOT_COLORS.cheek}>
          <Ellipse cx={37} cy={72} rx={6} ry={4} />
          <Ellipse cx={83} cy={72} rx={6} ry={4} />
        </G>
        {expression === "sleeping" && <Path d="M97 22h8l-8 9h8M108 9h6l-6 7h6" strokeWidth={2.2} />}
        <G stroke={MASCOT_COLORS.line}>{FACES[expression]}</G>
      </G>
    </Svg>
  );
}
