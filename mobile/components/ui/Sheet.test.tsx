import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/lib/i18n/setup';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { TextField } from './TextField';

const mockOverwrite = jest.fn();

// Like React Native's own input, this one overwrites typed text that `value` does not match.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement: element, useLayoutEffect, useState } = require('react');
  function BottomSheetTextInput({ onChangeText, ...props }) {
    const [shown, setShown] = useState(props.value);
    useLayoutEffect(() => {
      if (shown !== props.value) mockOverwrite(props.value);
    }, [shown, props.value]);
    const type = (text) => [setShown, onChangeText].forEach((report) => report(text));
    return element('TextInput', { ...props, onChangeText: type });
  }
  // The package's entry for phones. The worklets in its CommonJS build cannot run.
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/src'),
    BottomSheetBackdrop: 'Backdrop',
    BottomSheetScrollView: 'ScrollView',
    BottomSheetTextInput,
  };
});

function DigitsSheet({ onClose }) {
  const [digits, setDigits] = useState('');
  return (
    <Sheet open title="Find" onClose={onClose}>
      <TextField
        label="Digits"
        value={digits}
        onChange={(text) => setDigits(text.replace(/\D/g, ''))}
      />
    </Sheet>
  );
}

function openSheet(onClose = () => {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <SheetHost>
        <Text>Behind</Text>
        <DigitsSheet onClose={onClose} />
      </SheetHost>
    </SafeAreaInsetsContext>,
  );
  return screen.findByLabelText('Digits', {}, { timeout: 60_000 });
}

beforeEach(() => mockOverwrite.mockClear());

it('does not take back a keystroke while its value is on the way into the sheet', async () => {
  fireEvent.changeText(await openSheet(), '4');

  expect(mockOverwrite).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Digits')).toHaveDisplayValue('4');
});

it('takes back a keystroke that the field refuses', async () => {
  fireEvent.changeText(await openSheet(), 'x');

  expect(screen.getByLabelText('Digits')).toHaveDisplayValue('');
});

it('keeps screen readers off the screen behind it', async () => {
  await openSheet();

  const hidden = screen.UNSAFE_getAllByProps({ 'aria-hidden': true })[0];
  expect(hidden.findByType(Text).props.children).toBe('Behind');
});

it('closes by its button and by Android’s Back, which then goes no further', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await openSheet(onClose);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  act(() => void expect(listen.mock.lastCall[1]()).toBe(true));

  expect(onClose).toHaveBeenCalledTimes(2);
});
