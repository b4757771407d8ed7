import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { pressButton } from '../../test/app/helpers/interactions';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import { ApiError } from '../api/ApiError';
import { Button, FormTextField } from '../components';
import ToastHost from '../components/ToastHost';
import { useFormSubmit } from './useFormSubmit';

function IbanForm({ saveValues }) {
  const form = useForm({ defaultValues: { iban: 'DE12' } });
  const [submitForm, isSubmitting] = useFormSubmit(form, saveValues);
  return (
    <>
      <FormTextField form={form} name="iban" label="IBAN" />
      <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
      <ToastHost />
    </>
  );
}

function createRefusingSave(field) {
  const error = new ApiError({
    status: 422,
    code: 'INVALID',
    message: 'Refused.',
    field,
  });
  return () => Promise.reject(error);
}

test('shows a 422 at its field', async () => {
  renderComponent(<IbanForm saveValues={createRefusingSave('iban')} />);

  await pressButton('Save');

  expect(await screen.findByHintText('Refused.')).toHaveDisplayValue('DE12');
});

test('shows a 422 for a field that the form lacks as a toast', async () => {
  renderComponent(<IbanForm saveValues={createRefusingSave('postcode')} />);

  await pressButton('Save');

  expect(await screen.findByText('Refused.')).toBeOnTheScreen();
  expect(screen.queryByHintText('Refused.')).toBeNull();
});

test('saves once for a double tap', async () => {
  const saveValues = jest.fn();
  renderComponent(<IbanForm saveValues={saveValues} />);
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(saveValues).toHaveBeenCalledTimes(1);
});
