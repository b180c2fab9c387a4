import { createAction, isAnyOf } from '@reduxjs/toolkit';

/** Dispatched once, after the first screen has rendered. */
export const appLaunched = createAction('lifecycle/appLaunched');

/** Dispatched each time the app becomes active again. */
export const appForegrounded = createAction('lifecycle/appForegrounded');

export const isAppOpened = isAnyOf(appLaunched, appForegrounded);
