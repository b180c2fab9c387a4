import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { SpotFormValues } from '../../domain/spotForm';
import type { Attachments } from '../MediaField/useAttachments';
import { SuggestionFields } from '../PhotoDiscovery/SuggestionFields';

interface SuggestionSectionProps {
    suggestionId: string;
    attachments: Attachments;
}

/** Connects a suggestion's photo choice and past-visits switch to the spot form. */
export function SuggestionSection({
    suggestionId,
    attachments,
}: SuggestionSectionProps): ReactElement {
    const { field } = useController<SpotFormValues, 'addsPastVisits'>({ name: 'addsPastVisits' });
    const items = [...attachments.files, ...attachments.queuedSources];

    return (
        <SuggestionFields
            suggestionId={suggestionId}
            attachedAssetIds={items.flatMap((item) => item.assetId ?? [])}
            freeSlotCount={attachments.freeSlotCount}
            onChangePhotos={(addedSources, removedAssetIds) => {
                attachments.removeAssets(removedAssetIds);
                attachments.addSources(addedSources);
            }}
            addsPastVisits={field.value}
            onChangeAddsPastVisits={field.onChange}
        />
    );
}
