import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useBackButton } from '../ui';
import { INTRO_PANELS, IntroPager } from './IntroPager';
import { SetupStep } from './SetupStep';

/** The introduction panels, followed by the setup step. */
export function OnboardingScreen(): ReactElement {
    const [stepIndex, setStepIndex] = useState(0);
    const isFocused = useIsFocused();

    useBackButton(() => setStepIndex(stepIndex - 1), isFocused && stepIndex > 0);

    return stepIndex < INTRO_PANELS.length ? (
        <IntroPager panelIndex={stepIndex} onChangeIndex={setStepIndex} />
    ) : (
        <SetupStep />
    );
}
