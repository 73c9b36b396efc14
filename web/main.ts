import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';

// Without this, a hidden tab stays displayed and keyboard-focusable.
enableScreens(true);

createRoot(document.getElementById('root') as HTMLElement).render(createElement(App));
