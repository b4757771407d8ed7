import ChangeEmailScreen from './ChangeEmailScreen';
import ContractScreen from './ContractScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import NotificationsScreen from './NotificationsScreen';
import PersonalDataScreen from './PersonalDataScreen';
import TerminateContractScreen from './TerminateContractScreen';

export default [
  { name: 'PersonalData', component: PersonalDataScreen },
  { name: 'ChangeEmail', component: ChangeEmailScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'Contract', component: ContractScreen },
  { name: 'TerminateContract', component: TerminateContractScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
