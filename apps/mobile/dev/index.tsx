/** The browser preview: the real app and the real server, with stand-ins for the device. */
import './preview/phone-inputs.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { createApp } from '@/create-app';

import { createPreviewAdapters } from './preview/create-preview-adapters';
import { DialogOverlay } from './preview/DialogOverlay';
import { NotificationOverlay } from './preview/NotificationOverlay';

const { adapters, dialogs, notifications } = createPreviewAdapters();
const App = createApp(adapters);

function Preview(): ReactNode {
  return (
    <>
      <App />
      <NotificationOverlay notifications={notifications} />
      <DialogOverlay dialogs={dialogs} />
    </>
  );
}

registerRootComponent(Preview);
