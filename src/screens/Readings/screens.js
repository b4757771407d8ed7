import AddReadingScreen from './AddReadingScreen';
import ReadingsScreen from './ReadingsScreen';

export default [
  { name: 'Readings', component: ReadingsScreen },
  { name: 'AddReading', component: AddReadingScreen },
];
