import { TextInput, type TextInputProps } from 'react-native';

/** An unstyled text input. The box round it shows the focus. */
export function BareInput({ style, ...props }: TextInputProps) {
  return <TextInput {...props} style={[style, { outlineWidth: 0 }]} />;
}
