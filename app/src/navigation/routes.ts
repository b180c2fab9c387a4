import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SpotPosition } from '../domain/spotForm';

/** The locked feature that led to the Premium screen. */
export type PremiumReason =
    'spots' | 'maps' | 'world' | 'memories' | 'challenges' | 'trophies' | 'backup';

export type HomeTabParamList = {
    World: undefined;
    Map: { spotId: string } | undefined;
    Spots: undefined;
    Memories: undefined;
    Profile: undefined;
};

export type RootStackParamList = {
    Onboarding: undefined;
    Home: NavigatorScreenParams<HomeTabParamList> | undefined;
    /** Edits `spotId`, or creates a spot from a suggestion, a position or typed coordinates. */
    SpotEdit: { spotId?: string; suggestionId?: string; position?: SpotPosition };
    /** `visitForm` opens the visit sheet: for that visit, or for a new one when `visitId` is null. */
    SpotDetail: { spotId: string; visitForm?: { visitId: string | null } };
    MediaViewer: { spotId: string; mediaId: string };
    Compass: { spotId: string };
    PhotoDiscovery: undefined;
    Trophies: undefined;
    Premium: { reason?: PremiumReason } | undefined;
    Settings: undefined;
    Privacy: undefined;
    SignIn: { next?: 'restore' } | undefined;
    CloudRestore: undefined;
    Import: undefined;
    Export: undefined;
    ShareSpot: { spotId: string };
    WorldShare: { imageUri: string };
    YearInReview: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
    RootStackParamList,
    Route
>;

export type TabScreenProps<Route extends keyof HomeTabParamList> = CompositeScreenProps<
    BottomTabScreenProps<HomeTabParamList, Route>,
    NativeStackScreenProps<RootStackParamList>
>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
        interface RootParamList extends RootStackParamList {}
    }
}
