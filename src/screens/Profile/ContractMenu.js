import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import PaymentMethodRow from '../Payments/PaymentMethodRow';
import QuoteRow from '../SignUp/QuoteRow';
import TerminationRows from './TerminationRows';

/** Profile's rows for the newest contract, which is null if there never was one. */
export default function ContractMenu({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListGroup>
        {contract && (
          <ListRow
            icon="file-document-outline"
            title={t('profile.contract.title')}
            caption={t(`profile.contract.summary.${contract.status}`, contract)}
            onPress={() => navigation.navigate('Contract')}
          />
        )}
        {contract && <PaymentMethodRow />}
        {(contract === null || contract.status === 'ended') && <QuoteRow />}
      </ListGroup>
      {contract && <TerminationRows contract={contract} />}
    </>
  );
}
