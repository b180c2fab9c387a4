import {
    createContext,
    type Dispatch,
    type SetStateAction,
    useCallback,
    useContext,
    useLayoutEffect,
    useState,
} from 'react';

/** Sets how many parts of the card are still loading. A capture does not wait for images. */
export const PendingCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Blocks sharing from the mount of the calling component until it calls the returned function. */
export function useMarkLoaded(): () => void {
    const setPendingCount = useContext(PendingCountContext);
    const [isLoaded, setIsLoaded] = useState(false);

    useLayoutEffect(() => {
        if (isLoaded) {
            return;
        }
        setPendingCount?.((count) => count + 1);
        return () => setPendingCount?.((count) => count - 1);
    }, [isLoaded, setPendingCount]);

    return useCallback(() => setIsLoaded(true), []);
}
