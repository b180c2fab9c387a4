import type {
    ThunkAction,
    ThunkDispatch,
    TypedStartListening,
    UnknownAction,
} from '@reduxjs/toolkit';

import type { ServiceContext } from '../services/context';
import type { RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;

/** An asynchronous action. Its promise rejects with the error of the service that it calls. */
export type AppThunk<Result = void> = ThunkAction<
    Promise<Result>,
    RootState,
    ServiceContext,
    UnknownAction
>;

export type StartListening = TypedStartListening<RootState, AppDispatch, ServiceContext>;
