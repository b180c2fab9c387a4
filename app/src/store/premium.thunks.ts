import * as premiumService from '../services/premium.service';
import { createServiceThunk } from './createServiceThunk';

export const purchasePlan = createServiceThunk(premiumService.purchasePlan);
export const restorePurchases = createServiceThunk(premiumService.restorePurchases);
export const refreshEntitlement = createServiceThunk(premiumService.refreshEntitlement);
