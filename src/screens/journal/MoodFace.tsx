import Svg, {Circle, G, Path} from 'react-native-svg';

export const MOODS = [5, 4, 3, 2, 1];

export const moodWord = (mood: number) =>
  ['Very low', 'Low', 'Okay', 'Good', 'Very good'][Math.round(mood) - 1]!;

export function MoodFace({mood, color, size = 44}: {mood: number; color: string; size?: number}) {
  const smile = (mood - 3) * 6;
  const corners = 31 - smile / 4;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <G fill="none" stroke={color} strokeWidth={3} strokeLinecap="round">
        <Circle cx={24} cy={24} r={21} />
        <Path d={`M17 18v2M31 18v2M15 ${corners}q9 ${smile} 18 0`} />
      </G>
    </Svg>
  );
}
