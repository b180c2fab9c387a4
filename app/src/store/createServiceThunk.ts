import type { ServiceContext } from '../services/context';
import type { AppThunk } from './types';

/** Wraps a service that changes no store state in a thunk that supplies its context. */
export function createServiceThunk<Arguments extends unknown[], Result>(
    service: (context: ServiceContext, ...serviceArguments: Arguments) => Promise<Result>,
): (...serviceArguments: Arguments) => AppThunk<Result> {
    return (...serviceArguments) =>
        (_dispatch, _getState, context) =>
            service(context, ...serviceArguments);
}
