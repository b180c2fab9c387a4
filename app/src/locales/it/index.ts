import { account } from './account';
import { backup } from './backup';
import { catalog } from './catalog';
import { challenges } from './challenges';
import { common } from './common';
import { directions } from './directions';
import { discovery } from './discovery';
import { map } from './map';
import { media } from './media';
import { memories } from './memories';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { profile } from './profile';
import { settings } from './settings';
import { share } from './share';
import { spotDetail } from './spotDetail';
import { spotEdit } from './spotEdit';
import { spotList } from './spotList';
import { transfer } from './transfer';
import { trophies } from './trophies';
import { visitEdit } from './visitEdit';
import { world } from './world';

export const it = {
    account,
    backup,
    catalog,
    challenges,
    common,
    directions,
    discovery,
    map,
    media,
    memories,
    onboarding,
    premium,
    profile,
    settings,
    share,
    spotDetail,
    spotEdit,
    spotList,
    transfer,
    trophies,
    visitEdit,
    world,
};
