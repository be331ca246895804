import { registerRootComponent } from 'expo';
import { clear as clearBrowserStorage } from 'idb-keyval';
import { createElement } from 'react';

import { App } from '../App';
import { insertFaultyData } from './sampleData/insertFaultyData';
import { insertSampleData } from './sampleData/insertSampleData';
import { lockHiddenOverflow } from './standIns/previewOverflow';
import { createPreviewServices } from './standIns/previewServices';

/** `?data=` with `empty`, `sample`, `newer` or `damaged` replaces the stored data. Otherwise the preview keeps it. */
async function startPreview(): Promise<void> {
  const dataSet = new URLSearchParams(location.search).get('data');
  if (dataSet !== null) await clearBrowserStorage();
  const services = await createPreviewServices();
  if (dataSet === 'sample') await insertSampleData(services);
  if (dataSet === 'newer' || dataSet === 'damaged') await insertFaultyData(services, dataSet);
  history.replaceState(null, '', location.pathname);
  lockHiddenOverflow();
  registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
