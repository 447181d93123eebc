import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { createPreviewAdapters } from './adapters';
import { startFileWorker } from './adapters/storage/fileWorker';
import { installDemoData } from './demo';
import { simulator } from './simulator';

async function startPreview(rootElement: HTMLElement): Promise<void> {
  const isDemo = new URLSearchParams(location.search).has('demo');
  await startFileWorker();
  const adapters = createPreviewAdapters(isDemo ? 'demo' : 'default');
  if (isDemo) await installDemoData(adapters);
  window.simulator = simulator;
  createRoot(rootElement).render(<App adapters={adapters} />);
}

const rootElement = document.getElementById('root') as HTMLElement;

startPreview(rootElement).catch((error) => {
  rootElement.textContent = `The preview could not start. It runs in one browser tab at a time. ${error}`;
  throw error;
});
