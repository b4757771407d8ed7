import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  fillField,
  pressButton,
  pressDialogButton,
} from '../../test/app/helpers/interactions';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import { Button, Screen, TextField } from '../components';
import ConfirmationHost from '../components/ConfirmationHost';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function ListScreen({ navigation }) {
  return <Button label="Add" onPress={() => navigation.navigate('Form')} />;
}

function FormScreen({ navigation }) {
  const [text, setText] = useState('');
  const allowLeaving = useUnsavedChangesGuard(text !== '');

  function saveText() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen title="Form" footer={<Button label="Save" onPress={saveText} />}>
      <TextField label="Reading" value={text} onChangeText={setText} />
    </Screen>
  );
}

async function renderFilledForm() {
  renderComponent(
    <>
      <Stack.Navigator>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
      <ConfirmationHost />
    </>,
  );
  await pressButton('Add');
  await fillField('Reading', '1200');
}

test('keeps the text when the customer chooses to keep editing', async () => {
  await renderFilledForm();
  await pressButton('Back');

  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('1200');
});

test('leaves when the customer discards the text', async () => {
  await renderFilledForm();
  await pressButton('Back');

  await pressDialogButton('Discard');

  expect(await screen.findByRole('button', { name: 'Add' })).toBeVisible();
});

test('leaves without a question after a save', async () => {
  await renderFilledForm();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Add' })).toBeVisible();
});
