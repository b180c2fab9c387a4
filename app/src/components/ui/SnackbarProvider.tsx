import {
    createContext,
    type ReactElement,
    type ReactNode,
    useContext,
    useEffect,
    useLayoutEffect,
    useMemo,
    useState,
} from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar, type SnackbarOptions } from './Snackbar';
import { useStyles } from './SnackbarProvider.styles';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface SnackbarController {
    /** Shows a message, replacing the current one. */
    showSnackbar: (options: SnackbarOptions) => void;
    hideSnackbar: () => void;
}

const SnackbarContext = createContext<SnackbarController | null>(null);
const DeferralContext = createContext<(isDeferred: boolean) => void>(() => undefined);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [current, setCurrent] = useState<{ key: number; options: SnackbarOptions } | null>(null);
    const [isDeferred, setIsDeferred] = useState(false);
    const controller = useMemo(
        () => ({
            showSnackbar: (options: SnackbarOptions): void =>
                setCurrent((previous) => ({ key: (previous?.key ?? 0) + 1, options })),
            hideSnackbar: (): void => setCurrent(null),
        }),
        [],
    );

    useEffect(() => {
        if (current === null || isDeferred) {
            return undefined;
        }
        const { action, variant } = current.options;
        const durationMs = action || variant === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
        const timer = setTimeout(() => setCurrent(null), durationMs);
        return () => clearTimeout(timer);
    }, [current, isDeferred]);

    return (
        <SnackbarContext value={controller}>
            <DeferralContext value={setIsDeferred}>{children}</DeferralContext>
            {current && !isDeferred && (
                <KeyboardStickyView offset={{ closed: -insets.bottom }} style={styles.host}>
                    <Snackbar
                        key={current.key}
                        {...current.options}
                        onDismiss={() => setCurrent(null)}
                    />
                </KeyboardStickyView>
            )}
        </SnackbarContext>
    );
}

export function useSnackbar(): SnackbarController {
    const controller = useContext(SnackbarContext);
    if (controller === null) {
        throw new Error('useSnackbar requires a SnackbarProvider ancestor');
    }
    return controller;
}

/** Defers messages while the caller is mounted. The latest one appears after it unmounts. */
export function useSnackbarDeferral(): void {
    const setIsDeferred = useContext(DeferralContext);
    useLayoutEffect(() => {
        setIsDeferred(true);
        return () => setIsDeferred(false);
    }, [setIsDeferred]);
}
