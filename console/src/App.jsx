import InboxScreen from './screens/Inbox/InboxScreen.jsx';
import LogInScreen from './screens/LogIn/LogInScreen.jsx';
import { useSession } from './stores/session.js';

export default function App() {
  const token = useSession(session => session.token);
  return token ? <InboxScreen key={token} /> : <LogInScreen />;
}
