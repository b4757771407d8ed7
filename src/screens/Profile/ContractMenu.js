import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import PaymentMethodRow from '../Payments/PaymentMethodRow';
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
        {(contract === null || contract.status === 'ended') && (
          <ListRow
            icon="lightning-bolt"
            tone="success"
            title={t('profile.getQuote.title')}
            caption={t('profile.getQuote.caption')}
            onPress={() =>
              navigation.navigate('SignUp', undefined, {
                pop: true,
                merge: true,
              })
            }
          />
        )}
      </ListGroup>
      {contract && <TerminationRows contract={contract} />}
    </>
  );
}
