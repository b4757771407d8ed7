import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import i18n from '../i18n';
import TextField from './TextField';

test("labels the button above a number pad in the app's language", async () => {
  await i18n.changeLanguage('de');

  renderComponent(<TextField label="PLZ" inputMode="numeric" />);

  expect(screen.getByLabelText('PLZ')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Fertig',
  );
});
