import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { refreshView } from '../src/services/plan/viewModel';
import { storage } from '../src/services/storage';

// Under way before the first render, which would otherwise only find that there is nothing to show.
void storage.load().then(refreshView);

createRoot(document.getElementById('root') as HTMLElement).render(createElement(App));
