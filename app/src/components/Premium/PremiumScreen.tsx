import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FREE_SPOT_LIMIT } from '../../domain/premium';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCanAddSpot, selectIsPremium } from '../../store/selectors';
import { Banner, Button, Footnote, useBottomInset } from '../ui';
import { ActivePremiumCard } from './ActivePremiumCard';
import { BenefitTable } from './BenefitTable';
import { PremiumHero } from './PremiumHero';
import { PremiumOffer } from './PremiumOffer';
import { useStyles } from './styles';

export function PremiumScreen({ navigation, route }: RootScreenProps<'Premium'>): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const topInset = useSafeAreaInsets().top;
    const bottomInset = useBottomInset();
    const isFocused = useIsFocused();
    const isPremium = useAppSelector(selectIsPremium);
    const canAddSpot = useAppSelector(selectCanAddSpot);
    const [isScrolled, setIsScrolled] = useState(false);
    const reason = route.params?.reason ?? 'spots';

    return (
        <View style={styles.screen}>
            {isFocused && <StatusBar style="light" />}
            <ScrollView
                bounces={false}
                scrollEventThrottle={32}
                onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > topInset)}
                contentContainerStyle={{ paddingBottom: bottomInset }}
            >
                <PremiumHero
                    title={t(`premium.headline.${isPremium ? 'active' : reason}`)}
                    onClose={navigation.goBack}
                />
                <View style={styles.content}>
                    {reason === 'spots' && !canAddSpot && (
                        <Banner
                            variant="info"
                            icon="map-marker-multiple"
                            message={t('premium.spotLimit', { limit: FREE_SPOT_LIMIT })}
                        />
                    )}
                    {isPremium && <ActivePremiumCard />}
                    <BenefitTable />
                    {isPremium ? (
                        <>
                            <Button label={t('common.continue')} onPress={navigation.goBack} />
                            <Footnote text={t('premium.active.thanks')} />
                        </>
                    ) : (
                        <PremiumOffer />
                    )}
                </View>
            </ScrollView>
            {isScrolled && <View style={[styles.statusBarBackdrop, { height: topInset }]} />}
        </View>
    );
}
