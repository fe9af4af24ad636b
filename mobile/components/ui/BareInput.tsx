import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { useEffect, useState, type ComponentProps, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { LARGEST_TEXT_SCALE } from '@/lib/theme/tokens';

cssInterop(BottomSheetTextInput, { className: 'style' });

type Props = TextInputProps & { ref?: Ref<TextInput> };

/**
 * A sheet's content is drawn one render after its owner. React Native would undo each keystroke
 * for that long, and lose the cursor and the keyboard's word, so the typed text bridges the gap.
 */
function SheetInput({ value, onChangeText, ...props }: Props) {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the sheet also updates in an effect
  useEffect(() => setTyped(undefined), [typed]);

  return (
    <BottomSheetTextInput
      {...(props as ComponentProps<typeof BottomSheetTextInput>)}
      value={typed ?? value}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** An unstyled text input. Inside a sheet it is the kind that lifts the sheet above the keyboard. */
export function BareInput(props: Props) {
  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  // iOS keeps the cursor of a long text above the keyboard only if the page does the scrolling.
  return <Input scrollEnabled={false} maxFontSizeMultiplier={LARGEST_TEXT_SCALE} {...props} />;
}
