import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DatePicker } from '@/lib/adapters/core/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const props = {
  label: 'Start',
  mode: 'date',
  isDark: false,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

describe('Android date picker', () => {
  it('opens its dialog once across renders', () => {
    const { rerender } = render(<DatePicker {...props} value={new Date(1)} />);

    rerender(<DatePicker {...props} value={new Date(2)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen date', () => {
    render(<DatePicker {...props} value={new Date(1)} />);

    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(5));

    expect(props.onChange).toHaveBeenCalledWith(new Date(5));
  });
});
