import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentProps, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

cssInterop(BottomSheetTextInput, { className: 'style' });

type Props = TextInputProps & { ref?: Ref<TextInput> };

/** An unstyled text input. Inside a sheet it is the kind that lifts the sheet above the keyboard. */
export function BareInput(props: Props) {
  const isInSheet = useBottomSheetInternal(true) !== null;
  if (!isInSheet) return <TextInput {...props} />;
  return <BottomSheetTextInput {...(props as ComponentProps<typeof BottomSheetTextInput>)} />;
}
