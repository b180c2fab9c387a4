import { createContext, useContext } from 'react';

import type { AppDependencies } from '../ports/AppDependencies';

const DependenciesContext = createContext<AppDependencies | null>(null);

export const DependenciesProvider = DependenciesContext.Provider;

export function useDependencies(): AppDependencies {
    const dependencies = useContext(DependenciesContext);
    if (!dependencies) {
        throw new Error('useDependencies was called outside DependenciesProvider');
    }
    return dependencies;
}
