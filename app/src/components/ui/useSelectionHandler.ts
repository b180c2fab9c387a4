import { useDependencies } from '../../providers/DependenciesProvider';

/** Wraps the change handler of a selection control so that it also plays the selection haptic. */
export function useSelectionHandler<Arguments extends unknown[]>(
    onSelect: (...args: Arguments) => void,
): (...args: Arguments) => void {
    const { haptics } = useDependencies();
    return (...args: Arguments): void => {
        haptics.playEffect('selection');
        onSelect(...args);
    };
}
