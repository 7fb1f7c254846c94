import Svg, { Circle, G, Path } from 'react-native-svg';

/** The box and the cab, with cut-outs for the wheels and the window, in a 24-point square. */
const BODY_PATH =
  'M2.5 4H14.5Q16 4 16 5.5V8H19.6L23 12.4V17H20.5A2.5 2.5 0 0 0 15.5 17H8.5A2.5 2.5 0 0 0 3.5 17H1V5.5Q1 4 2.5 4Z' +
  'M16.6 9.6V12.2H20.9L18.9 9.6Z';

/** Ionicons has no truck, and a second icon font would add 0.4 MB to the app. */
export function TruckGlyph({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={BODY_PATH} fillRule="evenodd" fill={color} />
      <G fill="none" stroke={color} strokeWidth={1.6}>
        <Circle cx={6} cy={17} r={2.2} />
        <Circle cx={18} cy={17} r={2.2} />
      </G>
    </Svg>
  );
}
