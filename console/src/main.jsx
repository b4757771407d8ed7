import { createRoot } from 'react-dom/client';
import './components/components.css';
import './i18n/index.js';
import App from './App.jsx';

createRoot(document.getElementById('root')).render(<App />);
