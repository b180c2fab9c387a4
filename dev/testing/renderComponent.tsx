import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { SnackbarProvider } from '../../app/src/components/ui';
import { DependenciesProvider } from '../../app/src/providers/DependenciesProvider';
import { LanguageProvider } from '../../app/src/providers/LanguageProvider';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import { openSqlJsDriver } from './sqlJsDriver';

/** Renders one component in English, without the store or a navigator, and returns its fakes. */
export function renderComponent(element: ReactElement): FakeDependencies {
    const dependencies = { ...createFakeDependencies(), openSqlDriver: openSqlJsDriver };

    function Providers({ children }: { children: ReactNode }): ReactElement {
        return (
            <DependenciesProvider value={dependencies}>
                <LanguageProvider language="en">
                    <SnackbarProvider>{children}</SnackbarProvider>
                </LanguageProvider>
            </DependenciesProvider>
        );
    }

    render(element, { wrapper: Providers });
    return dependencies;
}
