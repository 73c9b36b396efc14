import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';

createRoot(document.getElementById('root') as HTMLElement).render(createElement(App));
