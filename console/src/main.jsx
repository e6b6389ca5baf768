import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import ConsoleApp from './ConsoleApp';
import { createBrowserPlatform } from './createBrowserPlatform';
import { createConsoleStore } from './store/createConsoleStore';
import './console.css';

const basePlatform = createBrowserPlatform(import.meta.env.VITE_API_BASE_URL ?? window.location.origin);
const { store, pushService } = createConsoleStore(basePlatform);

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <ConsoleApp store={store} platform={{ ...basePlatform, pushService }} />
  </StrictMode>,
);
