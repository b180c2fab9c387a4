import { registerRootComponent } from 'expo';

import { PreviewPage } from './panel/PreviewPage';
import { startApp } from './startApp';

const PANEL_MIN_WINDOW_WIDTH = 760;

// A wide window shows the control panel and loads this page again in a phone-sized frame.
if (window.innerWidth >= PANEL_MIN_WINDOW_WIDTH) {
    registerRootComponent(PreviewPage);
} else {
    void startApp();
}
