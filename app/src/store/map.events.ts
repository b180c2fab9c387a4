import { createAction } from '@reduxjs/toolkit';

/** Dispatched when a map has settled on a new viewport, whose tiles enter the cache. */
export const viewportDisplayed = createAction('map/viewportDisplayed');
