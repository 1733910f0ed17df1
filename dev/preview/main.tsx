import '../../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { installLogger } from '../../src/shared/logging/logError';
import { createBrowserServices } from '../standIns/browserServices';

const services = createBrowserServices();
installLogger(services.logger);

const isWideWindow = window.innerWidth > 700 && window.innerHeight > 600;

// A frame gives the app a phone's window size, which its sheets and layouts measure.
createRoot(document.getElementById('root')!).render(
  isWideWindow ? (
    <iframe title="Kingpost" className="phone-frame" src={location.href} />
  ) : (
    <App services={services} />
  ),
);
