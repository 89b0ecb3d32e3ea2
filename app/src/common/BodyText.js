import { Text } from 'react-native';
import { TEXT } from '../theme.js';

/** Text in one of the theme's styles. `heading` is a heading's level. */
export default function BodyText({ heading, kind = 'body', style, ...props }) {
  return (
    <Text
      {...(heading && { 'aria-level': heading, role: 'heading' })}
      style={[TEXT[kind], style]}
      {...props}
    />
  );
}
