import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetPlansQuery } from '../../store/premium.queries';
import { Banner, Button, LoadingState } from '../ui';
import { BillingBanner } from './BillingBanner';
import { NotOnSaleCard } from './NotOnSaleCard';
import { PlanPicker } from './PlanPicker';
import { useStyles } from './styles';
import { useBillingRequest } from './useBillingRequest';

/** The ways to obtain Premium: purchase a plan, or restore an existing entitlement. */
export function PremiumOffer(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: plans, isFetching, refetch } = useGetPlansQuery();
    const { status, startPurchase, startRestore } = useBillingRequest();

    function renderPlans(): ReactElement {
        if (isFetching) {
            return (
                <View style={styles.plansLoading}>
                    <LoadingState label={t('premium.plans.loading')} />
                </View>
            );
        }
        if (!plans) {
            return (
                <Banner
                    icon="cloud-off-outline"
                    title={t('premium.plans.failedTitle')}
                    message={t('premium.plans.failedMessage')}
                    action={{ label: t('common.retry'), onPress: () => void refetch() }}
                />
            );
        }
        return plans.length === 0 ? (
            <NotOnSaleCard />
        ) : (
            <PlanPicker plans={plans} status={status} onPurchase={startPurchase} />
        );
    }

    return (
        <>
            <BillingBanner status={status} />
            {renderPlans()}
            <View style={styles.links}>
                <Button
                    label={t('premium.restore')}
                    variant="text"
                    size="small"
                    loading={status === 'restoring'}
                    disabled={status === 'purchasing'}
                    onPress={startRestore}
                />
                <Button
                    label={t('premium.privacy')}
                    variant="text"
                    size="small"
                    onPress={() => navigation.navigate('Privacy')}
                />
            </View>
        </>
    );
}
