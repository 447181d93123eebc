import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { selectSuppliers } from '@/database/supplierRepository';
import { i18n } from '@/lang';
import type { PlatformAdapters } from '@/platform';
import { createDependencies, type Dependencies } from '@/services/dependencies';
import { createPreviewAdapters } from './adapters';
import { startFileWorker } from './adapters/storage/fileWorker';
import { insertDataSet } from './dataSets';
import { insertDemoData } from './demo';
import { insertExtremeData } from './demo/extremes';
import { simulator } from './simulator';

type DataInserter = (dependencies: Dependencies) => Promise<void>;

const searchParams = new URLSearchParams(location.search);
const seed = Number(searchParams.get('seed') ?? 1);

/** A query parameter with one of these names opens a separate install with that data. */
const DATA_INSERTERS: Record<string, DataInserter> = {
  demo: insertDemoData,
  extremes: insertExtremeData,
  usual: (dependencies) => insertDataSet(dependencies, 'usual', seed),
  large: (dependencies) => insertDataSet(dependencies, 'large', seed),
};

async function fillEmptyInstall(adapters: PlatformAdapters, insertData: DataInserter): Promise<void> {
  const dependencies = await createDependencies(adapters);
  if ((await selectSuppliers(dependencies.database)).length === 0) await insertData(dependencies);
  await dependencies.database.close();
}

async function startPreview(rootElement: HTMLElement): Promise<void> {
  const installName = Object.keys(DATA_INSERTERS).find((name) => searchParams.has(name));
  await startFileWorker();
  const adapters = createPreviewAdapters(installName ?? 'default');
  if (installName) await fillEmptyInstall(adapters, DATA_INSERTERS[installName]);
  Object.assign(window, { simulator, i18n });
  createRoot(rootElement).render(<App adapters={adapters} />);
}

const rootElement = document.getElementById('root') as HTMLElement;

startPreview(rootElement).catch((error) => {
  rootElement.textContent = `The preview could not start. It runs in one browser tab at a time. ${error}`;
  throw error;
});
