import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import { AppText, Button, Sheet } from '.';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Reward" onClose={() => setIsOpen(false)}>
        <AppText>Store credit</AppText>
      </Sheet>
    </>
  );
}

async function openSheet() {
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Store credit');
}

test('shows no content before it is opened', () => {
  renderComponent(<SheetExample />);

  expect(screen.queryByText('Store credit')).toBeNull();
});

test('closes with its close button', async () => {
  renderComponent(<SheetExample />);
  await openSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Store credit')).toBeNull();
});

test('opens again after it was closed', async () => {
  renderComponent(<SheetExample />);
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await openSheet();

  expect(screen.getByText('Store credit')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test("closes with Android's back button", async () => {
    renderComponent(<SheetExample />);
    await openSheet();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Store credit')).toBeNull();
  });
}
