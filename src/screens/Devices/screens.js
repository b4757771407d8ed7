import CarScreen from './CarScreen';
import ChargesScreen from './ChargesScreen';
import ConnectDeviceScreen from './ConnectDeviceScreen';
import DeviceSettingsScreen from './DeviceSettingsScreen';
import HvacScreen from './HvacScreen';
import ScheduleScreen from './ScheduleScreen';
import VendorSignInScreen from './VendorSignInScreen';

export default [
  { name: 'Car', component: CarScreen },
  { name: 'Charges', component: ChargesScreen },
  { name: 'Hvac', component: HvacScreen },
  { name: 'HvacSchedule', component: ScheduleScreen },
  { name: 'DeviceSettings', component: DeviceSettingsScreen },
  { name: 'ConnectDevice', component: ConnectDeviceScreen },
  { name: 'VendorSignIn', component: VendorSignInScreen },
];
