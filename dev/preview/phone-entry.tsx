import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { previewAdapters } from './stand-ins/preview-adapters';

createRoot(document.getElementById('root')!).render(
  <App adapters={previewAdapters} />,
);
