import { Text } from 'react-native';
import CHARACTERS from '../../web/icons/characters.json';

/** Draws from the part of the font that scripts/cutIconFont.mjs keeps. */
export default function MaterialIcon({ color, name, size, style, ...props }) {
  return (
    <Text
      selectable={false}
      style={[
        {
          color,
          fontFamily: 'MaterialIcons-Regular',
          fontSize: size,
          lineHeight: size,
        },
        style,
      ]}
      {...props}
    >
      {CHARACTERS[name]}
    </Text>
  );
}
