import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

// The library's Jest helpers replace its dialogs, but importing it as Android
// still looks up their native modules.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  return {
    ...registry,
    getEnforcing: name =>
      name.endsWith('Picker')
        ? { dismiss: jest.fn() }
        : registry.getEnforcing(name),
  };
});

function createProps(overrides) {
  return {
    mode: 'date',
    value: '2026-03-10',
    language: 'en',
    title: 'Date',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

if (Platform.OS === 'ios') {
  const getWheels = () => screen.UNSAFE_getByType(NativeDateTimePicker);

  it('confirms the date that the wheels show', () => {
    const props = createProps();
    render(<DateTimePicker {...props} />);

    fireEvent(getWheels(), 'valueChange', {}, new Date(2026, 2, 1, 0, 0));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['2026-03-01']]);
  });

  it('confirms the initial time if the wheels are not moved', () => {
    const props = createProps({ mode: 'time', value: '07:00' });
    render(<DateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith('07:00');
  });

  it('reports a cancellation', () => {
    const props = createProps();
    render(<DateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('uses a 24-hour locale for English', () => {
    render(<DateTimePicker {...createProps()} />);

    expect(getWheels().props.locale).toBe('en-GB');
  });
} else {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['date', '2026-03-10', '2026-03-01'],
    ['time', '07:00', '18:05'],
  ])(
    'confirms the %s chosen in the dialog',
    async (mode, value, expectedValue) => {
      mockAndroidDialogDateChange(new Date(2026, 2, 1, 18, 5));
      const props = createProps({ mode, value });

      render(<DateTimePicker {...props} />);

      await waitFor(() =>
        expect(props.onConfirm).toHaveBeenCalledWith(expectedValue),
      );
    },
  );

  it('reports a dismissal as a cancellation', async () => {
    mockAndroidDialogDismissal();
    const props = createProps();

    render(<DateTimePicker {...props} />);

    await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
  });

  it('does not reopen the dialog on a re-render', () => {
    const openDialog = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockReturnValue();
    render(<DateTimePicker {...createProps()} />);

    screen.rerender(<DateTimePicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
