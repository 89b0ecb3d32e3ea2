import { Text } from 'react-native-svg';

/** Text that is centered on a point, and stands out from the lines under it. */
export default function HaloText({ halo, text, y, ...look }) {
  const lettering = {
    ...look,
    textAnchor: 'middle',
    y: y + look.fontSize * 0.35,
  };
  return (
    <>
      <Text {...lettering} stroke={halo} strokeLinejoin="round" strokeWidth={3}>
        {text}
      </Text>
      <Text {...lettering}>{text}</Text>
    </>
  );
}
