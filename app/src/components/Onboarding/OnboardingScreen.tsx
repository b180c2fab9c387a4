import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { INTRO_PANELS, IntroPager } from './IntroPager';
import { SetupStep } from './SetupStep';

/** The introduction panels, followed by the setup step. */
export function OnboardingScreen(): ReactElement {
    const [stepIndex, setStepIndex] = useState(0);

    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android' || stepIndex === 0) {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setStepIndex(stepIndex - 1);
                return true;
            });
            return () => subscription.remove();
        }, [stepIndex]),
    );

    return stepIndex < INTRO_PANELS.length ? (
        <IntroPager panelIndex={stepIndex} onChangeIndex={setStepIndex} />
    ) : (
        <SetupStep />
    );
}
