import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/lib/i18n/setup';
import { MomentPicker } from './MomentPicker';

jest.mock('./Sheet', () => ({ Sheet: ({ open, footer }) => open && footer }));

it.each([
  ['the day that it holds', { mode: 'date', value: '2027-03-14', min: '2027-03-01' }, '2027-03-14'],
  [
    'the earliest day for a past one',
    { mode: 'date', value: '2027-02-10', min: '2027-03-01' },
    '2027-03-01',
  ],
  ['the latest day for none', { mode: 'date', value: '', max: '2020-03-01' }, '2020-03-01'],
  ['the time that it holds', { mode: 'time', value: '00:30' }, '00:30'],
])('gives %s when confirmed untouched', (_, props, expected) => {
  DateTimePickerAndroid.open.mockImplementation(({ value, onValueChange }) =>
    onValueChange({}, value),
  );
  const onChange = jest.fn();
  render(<MomentPicker label="When" onChange={onChange} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'When' }));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});
