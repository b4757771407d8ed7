import { normalizeSupplierName } from '@arnika/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchSuppliers } from '../../api/contracts';
import { SegmentedPills } from '../../components';
import { useResource } from '../../stores/useResource';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Completes the form's previousSupplier with the suppliers that we can notify directly. */
export default function SupplierSuggestions({ form }) {
  const { t } = useTranslation();
  const { data: suppliers } = useResource('suppliers', fetchSuppliers);
  const text = useWatch({ control: form.control, name: 'previousSupplier' });
  const searchKey = normalizeSupplierName(text);
  const options = (suppliers?.items ?? [])
    .filter(
      ({ name }) =>
        name !== text && normalizeSupplierName(name).includes(searchKey),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => ({ value: name, label: name }));

  if (searchKey.length < MIN_SEARCH_LENGTH || options.length === 0) {
    return null;
  }
  return (
    <SegmentedPills
      label={t('signUp.details.suggestions')}
      options={options}
      onChange={name => form.setValue('previousSupplier', name)}
    />
  );
}
